import { getLikesPath } from '../../common/firestorePaths';
import { likeSchema } from '../../common/social';
import type { LoadStatus } from '../../stores/createRecordStore';
import { createProfileStore } from '../../stores/social/friendStores';
import type { Person } from '../../utils/social/groupFriendships';
import { useLiveQuery } from '../useLiveQuery';
import { useSession, useSessionState } from '../useSession';

interface Likers {
  status: LoadStatus;
  /** The most recent first. */
  people: Person[];
  retryLoad: () => void;
}

/** The friends who like the user's own snap `snapId`. */
export function useLikers(snapId: string): Likers {
  const path = getLikesPath(useSession().user.uid, snapId);
  const likes = useLiveQuery({ path, descendingField: 'createdAt' }, likeSchema);
  const profilesByUid = useSessionState(createProfileStore);
  const people = likes.documents.flatMap(({ userId }) => {
    const profile = profilesByUid[userId];
    return profile ? [{ ...profile, uid: userId }] : [];
  });
  return { status: likes.status, people, retryLoad: likes.retryLoad };
}
