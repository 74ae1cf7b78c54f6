import type { AvatarTraits, BodyShape } from '../../common/sprite/schemas';
import { createAvatarHistoryStore, listPaidTraits } from '../../stores/avatar/avatarHistory';
import { useRecords } from '../useRecords';

/** The earlier results that a new avatar of `bodyShape` must differ from. */
export function usePaidTraits(bodyShape: BodyShape): AvatarTraits[] {
  return listPaidTraits(useRecords(createAvatarHistoryStore).records, bodyShape);
}
