// The planner's records. The rules at the top of records.ts apply to them too.
import { z } from 'zod';
import { MAX_NAME_LENGTH, wornOutfitSchema } from './records';

/** What the user plans to wear, or wore, on one day. It needs no photo. */
export const dayOutfitSchema = wornOutfitSchema.extend({
  /** The calendar day. It does not follow the time zone. */
  id: z.iso.date(),
  /** A plan never becomes a wear by itself. */
  status: z.enum(['planned', 'worn']),
  /** The time of the latest choice. */
  createdAt: z.number(),
});
export type DayOutfit = z.infer<typeof dayOutfitSchema>;

/** A trip's outfits are the day outfits of its dates. */
export const tripSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_NAME_LENGTH),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** Closet items to pack besides those of the outfits. */
  extraItemIds: z.array(z.string()),
  /** Things to pack that are not in the closet. */
  extraTexts: z.array(z.string().max(MAX_NAME_LENGTH)),
  /** The `key` of each packing entry that is ticked. */
  packedKeys: z.array(z.string()),
  createdAt: z.number(),
});
export type Trip = z.infer<typeof tripSchema>;

export const reminderSettingSchema = z.object({
  id: z.literal('daily'),
  isEnabled: z.boolean(),
  /** 'HH:mm' on the phone's clock. */
  time: z.iso.time({ precision: -1 }),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;
