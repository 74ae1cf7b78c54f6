import { useEffect, useState } from 'react';
import { checkHandle } from '../../stores/account/handles';
import { useSession } from '../useSession';

const DEBOUNCE_DELAY_MS = 400;

/** Asks the server about `handle` after a pause in typing. Returns null while the answer is unknown. */
export function useHandleAvailability(handle: string | null): boolean | null {
  const session = useSession();
  const [answer, setAnswer] = useState<{ handle: string; isAvailable: boolean } | null>(null);

  useEffect(() => {
    if (!handle) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      checkHandle(session, handle)
        .then((isAvailable) => isCurrent && setAnswer({ handle, isAvailable }))
        // The check is only a hint: claiming the handle reports any failure.
        .catch(() => undefined);
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [session, handle]);

  return answer?.handle === handle ? answer.isAvailable : null;
}
