import { z } from 'zod';
import { cleanSingleLineText } from './displayName';
import { DEFAULT_AVATAR_TRAITS } from './sprite/defaultAvatar';
import { avatarTraitsSchema, type AvatarTraits } from './sprite/schemas';
import { maskOffensiveWords } from './wordFilter';

function replaceUnknownTraits(storedTraits: Record<string, unknown>): AvatarTraits {
  const knownEntries = Object.entries(avatarTraitsSchema.shape).flatMap(([name, schema]) => {
    const { data: value } = schema.safeParse(storedTraits[name]);
    return value === undefined ? [] : [[name, value] as const];
  });
  return { ...DEFAULT_AVATAR_TRAITS, ...Object.fromEntries(knownEntries) };
}

/** A newer app may have written the portrait. Its unknown values are drawn as the defaults. */
const portraitSchema = z.record(z.string(), z.unknown()).transform(replaceUnknownTraits);

/** The document `profiles/{uid}`: all that friends can read about a user. */
export const profileSchema = z.object({
  handle: z.string(),
  /** The rules cannot run the word filter, so every reader does. */
  displayName: z.string().overwrite(cleanSingleLineText).overwrite(maskOffensiveWords),
  /** Head traits only, never body data; null until the user keeps an avatar. */
  portrait: portraitSchema.nullable(),
  /**
   * `getSnapTime` of the first `RECENT_SNAP_COUNT` shared snaps in feed order, written by the server.
   * It is absent in format 1, until the user next shares, edits or withdraws a snap.
   */
  recentSnapTimes: z.array(z.number()).optional(),
});
export type Profile = z.infer<typeof profileSchema>;
