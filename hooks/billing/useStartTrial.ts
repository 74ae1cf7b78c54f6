import { TRIAL_TOKEN_COUNT } from '../../common/tokens';
import { startTrial } from '../../stores/billing/startTrial';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export function useStartTrial(): AsyncAction<[]> {
  const session = useSession();
  const showToast = useToast();
  return useAsyncAction(async () => {
    await startTrial(session);
    showToast({ message: `You got ${TRIAL_TOKEN_COUNT} tokens. Enjoy!`, tone: 'success' });
  });
}
