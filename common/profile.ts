import { z } from 'zod';
import { avatarTraitsSchema } from './sprite/schemas';

/** The document `profiles/{uid}`: all that friends can read about a user. */
export const profileSchema = z.object({
  handle: z.string(),
  displayName: z.string(),
  /** Head traits only, never body data; null until the user keeps an avatar. */
  portrait: avatarTraitsSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
