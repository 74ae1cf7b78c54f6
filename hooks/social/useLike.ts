import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../constants/errorMessages';
import { setLike, watchLike } from '../../stores/social/likes';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface LikeState {
  isLiked: boolean;
  likeCount: number;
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

  useEffect(
    () => watchLike(session, { ownerId, snapId }, setHasStoredLike),
    [session, ownerId, snapId],
  );

  const state = expectedState ?? { isLiked: hasStoredLike, likeCount: storedLikeCount };

  function toggleLike(): void {
    const isLiked = !state.isLiked;
    setExpectedState({ isLiked, likeCount: Math.max(0, state.likeCount + (isLiked ? 1 : -1)) });
    setPendingCount((count) => count + 1);
    setLike(session, { ownerId, snapId }, isLiked)
      .catch((error: unknown) => {
        setExpectedState(null);
        showToast({ tone: 'error', message: getErrorMessage(error) });
      })
      .finally(() => setPendingCount((count) => count - 1));
  }

  return { ...state, toggleLike };
}
