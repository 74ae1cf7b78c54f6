import { useEffect, useState } from 'react';
import { setLikeCallable } from '../../common/callables/snaps';
import { likeSchema } from '../../common/social';
import { getErrorMessage } from '../../constants/errorMessages';
import { assertOnline } from '../../stores/connection';
import { createTaskQueue, type TaskQueue } from '../../utils/createTaskQueue';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface LikeState {
  isLiked: boolean;
  likeCount: number;
}

/** Keeps a session's like requests in the order of the taps. */
function createLikeQueue(): TaskQueue {
  return createTaskQueue();
}

/** Shows a tap at once, and the server's state again once that agrees or refuses. Key it by snap. */
export function useLike(
  ownerId: string,
  snapId: string,
  storedLikeCount: number,
): LikeState & { toggleLike: () => void } {
  const session = useSession();
  const showToast = useToast();
  const [hasStoredLike, setHasStoredLike] = useState(false);
  const [expectedState, setExpectedState] = useState<LikeState | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  if (pendingCount === 0 && expectedState?.isLiked === hasStoredLike) setExpectedState(null);

  useEffect(() => {
    const path = `users/${ownerId}/snaps/${snapId}/likes/${session.user.uid}`;
    return session.services.database.watchDocument(path, likeSchema, {
      onValue: (like) => setHasStoredLike(like !== null),
      onError: () => setHasStoredLike(false),
    });
  }, [session, ownerId, snapId]);

  async function sendLike(isLiked: boolean): Promise<void> {
    assertOnline(session.services);
    await session.services.functions.callFunction(setLikeCallable, { ownerId, snapId, isLiked });
  }

  const state = expectedState ?? { isLiked: hasStoredLike, likeCount: storedLikeCount };

  function toggleLike(): void {
    const isLiked = !state.isLiked;
    setExpectedState({ isLiked, likeCount: Math.max(0, state.likeCount + (isLiked ? 1 : -1)) });
    setPendingCount((count) => count + 1);
    const enqueue = session.getStore(createLikeQueue);
    enqueue(() => sendLike(isLiked))
      .catch((error: unknown) => {
        setExpectedState(null);
        showToast({ tone: 'error', message: getErrorMessage(error) });
      })
      .finally(() => setPendingCount((count) => count - 1));
  }

  return { ...state, toggleLike };
}
