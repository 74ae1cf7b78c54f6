import { getErrorCode } from '../../common/errors';
import { getErrorMessage } from '../../constants/errorMessages';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/**
 * Returns a function that runs `writeEdit` and offers a retry if it fails, so the edit is not lost.
 * Unlike `useAsyncAction`, it accepts an edit while an earlier one is being written.
 */
export function useSaveEdit(): (writeEdit: () => Promise<void>) => void {
  const { reportError } = useServices();
  const showToast = useToast();

  return function saveEdit(writeEdit) {
    writeEdit().catch((error: unknown) => {
      if (getErrorCode(error) === 'unknown') reportError(error);
      showToast({
        message: `Not saved. ${getErrorMessage(error)}`,
        tone: 'error',
        action: { label: 'Retry', onPress: () => saveEdit(writeEdit) },
      });
    });
  };
}
