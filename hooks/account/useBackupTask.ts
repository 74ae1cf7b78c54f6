import { useEffect, useRef, useState } from 'react';
import type { TaskControls } from '../../utils/account/trackProgress';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export interface BackupTask<Result> {
  startTask: () => void;
  cancelTask: () => void;
  isRunning: boolean;
  /** From 0 to 1; null until the task first reports. */
  progress: number | null;
  /** The result of the last run that had one. */
  result: Result | null;
  errorMessage: string | null;
}

/** Runs a long task that the user can cancel. Unmounting cancels it. A null result is no outcome. */
export function useBackupTask<Result>(
  runTask: (controls: TaskControls, previousResult: Result | null) => Promise<Result | null>,
): BackupTask<Result> {
  const { haptics } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<Result | null>(null);

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const outcome = await runTask({ signal, onProgress: setProgress }, result);
      if (!outcome) return;
      setResult(outcome);
      haptics.playEffect('success');
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
  }, 'inline');

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelTask = (): void => controllerRef.current?.abort();
  return { startTask: runAction, cancelTask, isRunning, progress, result, errorMessage };
}
