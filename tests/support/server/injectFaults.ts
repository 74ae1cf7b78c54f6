import type { Firestore } from 'firebase-admin/firestore';

/** Every call of the Admin SDK goes through one of these internal methods. */
const REQUEST_METHOD_NAMES = ['request', 'requestStream'] as const;

/**
 * 'refused' fails one call before it reaches the database, and 'replyLost' after it was applied.
 * 'killed' also fails every later call, as if the instance had died.
 */
export type FaultKind = 'refused' | 'replyLost' | 'killed';

export interface Fault {
  kind: FaultKind;
  callIndex: number;
}

/** Counts the database calls of `firestore`, and fails those that `setFault` selects. */
export function injectFaults(firestore: Firestore) {
  const client = firestore as any;
  let fault: Fault | null = null;
  let callCount = 0;

  for (const requestMethodName of REQUEST_METHOD_NAMES) {
    const sendRequest = client[requestMethodName].bind(client);
    client[requestMethodName] = async (methodName: string, ...parameters: any[]) => {
      // A rollback stands for the expiry of a terminated instance's locks.
      if (methodName === 'rollback') return sendRequest(methodName, ...parameters);
      const callIndex = callCount++;
      const isFailing =
        fault?.kind === 'killed' ? callIndex >= fault.callIndex : callIndex === fault?.callIndex;
      if (!isFailing) return sendRequest(methodName, ...parameters);
      if (fault?.kind === 'replyLost' && methodName === 'commit') {
        await sendRequest(methodName, ...parameters);
      }
      throw new Error(`Injected failure of ${methodName} at callIndex ${callIndex}`);
    };
  }

  return {
    getCallCount: () => callCount,
    /** Also resets the call count. */
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      callCount = 0;
    },
  };
}
