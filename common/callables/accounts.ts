import { z } from 'zod';
import { handleSchema } from '../account';
import { defineCallable, emptyObjectSchema } from './defineCallable';

const handleRequestSchema = z.object({ handle: handleSchema });

export const checkHandleCallable = defineCallable(
  'checkHandle',
  handleRequestSchema,
  z.object({ isAvailable: z.boolean() }),
);

/** Creates the caller's account. A caller who already has one keeps it and its handle. */
export const claimHandleCallable = defineCallable(
  'claimHandle',
  handleRequestSchema,
  z.object({ handle: z.string() }),
);

export const startTrialCallable = defineCallable(
  'startTrial',
  emptyObjectSchema,
  emptyObjectSchema,
);
