import { z } from 'zod';

export const categorySchema = z.enum([
  'top',
  'bottom',
  'outer',
  'dress',
  'shoes',
  'bag',
  'accessory',
]);
export type Category = z.infer<typeof categorySchema>;
export const CATEGORIES = categorySchema.options;
