import type { Firestore } from 'firebase-admin/firestore';

const LOST_LOCK_MESSAGE = 'Transaction is invalid or closed';
const MAX_ATTEMPT_COUNT = 5;

/**
 * Makes `firestore` repeat a transaction that lost its lock on the emulator. The SDK does that by
 * itself against Firestore, but does not recognise the emulator's message for it.
 */
export function retryLostLocks(firestore: Firestore): void {
  const runTransactionOnce = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (updateFunction, options) => {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await runTransactionOnce(updateFunction, options);
      } catch (error) {
        const isLockLost = String(error).includes(LOST_LOCK_MESSAGE);
        if (!isLockLost || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
