import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../common/sprite/defaultAvatar';
import type { AvatarTraits, BodyShape } from '../common/sprite/schemas';
import { createAvatarStore } from '../stores/recordStores';
import type { Avatar } from '../types/records';
import { findCurrentAvatar } from '../utils/findCurrentAvatar';
import { useRecords } from './useRecords';

interface CurrentAvatar {
  /** Null while the user has the default avatar. */
  avatar: Avatar | null;
  avatarTraits: AvatarTraits;
  bodyShape: BodyShape;
  isLoading: boolean;
}

export function useCurrentAvatar(): CurrentAvatar {
  const { records, status } = useRecords(createAvatarStore);
  const avatar = findCurrentAvatar(records);
  return {
    avatar,
    avatarTraits: avatar?.traits ?? DEFAULT_AVATAR_TRAITS,
    bodyShape: avatar?.bodyShape ?? DEFAULT_BODY_SHAPE,
    isLoading: status === 'loading',
  };
}
