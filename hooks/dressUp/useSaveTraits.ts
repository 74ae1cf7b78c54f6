import type { AvatarTraits } from '../../common/sprite/schemas';
import { createAvatarStore } from '../../stores/recordStores';
import { useSession } from '../useSession';

export function useSaveTraits(avatarId: string): (traits: AvatarTraits) => Promise<void> {
  const avatarStore = useSession().getStore(createAvatarStore);
  return (traits) => avatarStore.updateRecord(avatarId, { traits });
}
