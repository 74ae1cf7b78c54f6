import { useRef, useState } from 'react';
import { getErrorCode } from '../common/errors';
import { getErrorMessage } from '../constants/errorMessages';
import { useServices } from './useServices';
import { useToast } from './useToast';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action, unless it is already running. */
  runAction: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** The user text of the last run's failure. */
  errorMessage: string | null;
  clearError: () => void;
}

/**
 * Wraps what a button does: ignores a double tap, tracks the busy state and turns a failure into
 * user text. With `errorDisplay` 'inline' the caller shows `errorMessage`; otherwise a toast does.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): AsyncAction<Arguments> {
  const { haptics, reportError } = useServices();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const handleError = (error: unknown): void => {
    if (getErrorCode(error) === 'unknown') reportError(error);
    setErrorMessage(getErrorMessage(error));
    if (errorDisplay === 'toast') showToast({ message: getErrorMessage(error), tone: 'error' });
    else haptics.playEffect('error');
  };

  const runAction = (...actionArguments: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    action(...actionArguments)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };

  return { runAction, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
}
