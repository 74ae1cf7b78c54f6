import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../constants/errorMessages';
import { fetchAiRecipient } from '../../stores/accountStore';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

export type AiRecipientState =
  | { status: 'loading' }
  | { status: 'failed'; errorMessage: string }
  /** `recipientName` is null when no outside service receives photos. */
  | { status: 'ready'; recipientName: string | null };

/** Asks the server who receives photos, each time `isActive` becomes true. */
export function useAiRecipient(isActive: boolean): AiRecipientState {
  const session = useSession();
  const isOnline = useIsOnline();
  const [state, setState] = useState<AiRecipientState>({ status: 'loading' });

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    void fetchAiRecipient(session)
      .then(
        (recipientName): AiRecipientState => ({ status: 'ready', recipientName }),
        (error): AiRecipientState => ({ status: 'failed', errorMessage: getErrorMessage(error) }),
      )
      .then((newState) => {
        if (isCurrent) setState(newState);
      });
    return () => {
      isCurrent = false;
      setState({ status: 'loading' });
    };
    // isOnline repeats the request after a reconnection.
  }, [session, isActive, isOnline]);

  return state;
}
