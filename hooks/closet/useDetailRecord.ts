import { useState } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { useLastDefined } from '../useLastDefined';

export interface DeletionFlow {
  isConfirming: boolean;
  startDeletion: () => void;
  cancelDeletion: () => void;
  /** Closes the confirmation and leaves the screen. */
  finishDeletion: () => void;
}

/**
 * Finds the record of a detail screen. A record that this screen deletes stays available while the
 * screen slides away; one that was deleted elsewhere becomes undefined.
 */
export function useDetailRecord<Value extends { id: string }>(
  records: Value[],
  id: string,
): { record: Value | undefined; deletion: DeletionFlow } {
  const navigation = useAppNavigation();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'deleted'>('idle');
  const storedRecord = records.find((record) => record.id === id);
  const lastRecord = useLastDefined(storedRecord);

  return {
    record: phase === 'idle' ? storedRecord : lastRecord,
    deletion: {
      isConfirming: phase === 'confirming',
      startDeletion: () => setPhase('confirming'),
      cancelDeletion: () => setPhase('idle'),
      finishDeletion: () => {
        setPhase('deleted');
        navigation.goBack();
      },
    },
  };
}
