import type { AvatarTraits, BodyShape } from '../../common/sprite/schemas';
import { createAvatarHistoryStore, listPaidTraits } from '../../stores/dressUp/avatarHistory';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useRecords } from '../useRecords';

/** The earlier results that a new avatar of `bodyShape` must differ from. */
export function usePaidTraits(bodyShape: BodyShape): AvatarTraits[] {
  const { records: histories } = useRecords(createAvatarHistoryStore);
  return listPaidTraits(histories, useCurrentAvatar().avatar, bodyShape);
}
