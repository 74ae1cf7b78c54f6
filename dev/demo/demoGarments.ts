import { z } from 'zod';
import { wornGarmentSchema } from '../../common/sprite/schemas';
import garmentEntries from './assets/garments/garments.json';

const demoGarmentSchema = wornGarmentSchema
  .extend({ file: z.string(), name: z.string(), colour: z.string() })
  .transform((garment) => ({ ...garment, id: garment.file.replace('.webp', '') }));

/** `id` is the file name without its extension, and the ID of the seeded item. */
type DemoGarment = z.infer<typeof demoGarmentSchema>;

export const DEMO_GARMENTS: DemoGarment[] = z.array(demoGarmentSchema).parse(garmentEntries);

export function getDemoGarment(id: string): DemoGarment {
  const garment = DEMO_GARMENTS.find((candidate) => candidate.id === id);
  if (!garment) throw new Error(`No demo garment has id "${id}"`);
  return garment;
}
