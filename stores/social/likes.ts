import { setLikeCallable } from '../../common/callables/snaps';
import { getLikePath } from '../../common/firestorePaths';
import { likeSchema } from '../../common/social';
import type { Unsubscribe } from '../../types/subscription';
import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';

interface SnapAddress {
  ownerId: string;
  snapId: string;
}

/** Reports whether the server has the user's like of the snap. An error reports false. */
export function watchLike(
  { services, user }: UserSession,
  { ownerId, snapId }: SnapAddress,
  onChange: (isLiked: boolean) => void,
): Unsubscribe {
  return services.database.watchDocument(getLikePath(ownerId, snapId, user.uid), likeSchema, {
    onValue: (like) => onChange(like !== null),
    onError: () => onChange(false),
  });
}

/** Requests reach the server in the order of the calls. Rejects with 'offline'. */
export function setLike(session: UserSession, snap: SnapAddress, isLiked: boolean): Promise<void> {
  return session.enqueueTask('likes', async () => {
    assertOnline(session.services);
    await session.services.functions.callFunction(setLikeCallable, { ...snap, isLiked });
  });
}
