import { z } from 'zod';
import { LOOK_COUNT } from '../../common/aiJobs';
import {
  avatarTraitsSchema,
  bodyShapeSchema,
  type AvatarTraits,
  type BodyShape,
} from '../../common/sprite/schemas';
import { hasSameTraits } from '../../common/traitCorrections';
import type { Avatar } from '../../types/records';
import { hasSameBodyShape } from '../../utils/dressUp/hasSameBodyShape';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

const HISTORY_ID = 'latest';
/** Leaves most of the request's limit on `rejectedTraits` to Retry. */
const MAX_HISTORY_LENGTH = 7 * LOOK_COUNT;

export const avatarHistorySchema = z.object({
  id: z.string(),
  bodyShape: bodyShapeSchema,
  /** Oldest first. */
  paidTraits: z.array(avatarTraitsSchema),
});
type AvatarHistory = z.infer<typeof avatarHistorySchema>;

/** One record: the looks that the user has paid for with the latest body shape. */
export function createAvatarHistoryStore(session: UserSession): RecordStore<AvatarHistory> {
  return createRecordStore(session, {
    name: 'avatarHistory',
    schema: avatarHistorySchema,
    getFilePaths: () => [],
  });
}

export function saveAvatarHistory(
  session: UserSession,
  bodyShape: BodyShape,
  paidTraits: AvatarTraits[],
): Promise<void> {
  return session
    .getStore(createAvatarHistoryStore)
    .saveRecord({ id: HISTORY_ID, bodyShape, paidTraits: paidTraits.slice(-MAX_HISTORY_LENGTH) });
}

/** Returns the traits with which a new avatar of `bodyShape` would repeat a paid picture. */
export function listPaidTraits(
  histories: AvatarHistory[],
  currentAvatar: Avatar | null,
  bodyShape: BodyShape,
): AvatarTraits[] {
  const paidTraits =
    histories.find((history) => hasSameBodyShape(history.bodyShape, bodyShape))?.paidTraits ?? [];
  // The history lacks an avatar that was touched up or restored from a backup.
  const isAvatarUnlisted =
    currentAvatar !== null &&
    hasSameBodyShape(currentAvatar.bodyShape, bodyShape) &&
    !paidTraits.some((traits) => hasSameTraits(traits, currentAvatar.traits));
  return isAvatarUnlisted ? [...paidTraits, currentAvatar.traits] : paidTraits;
}
