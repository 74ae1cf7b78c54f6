import { hasAiConsent } from '../../common/account';
import { withdrawAiConsent } from '../../stores/accountStore';
import { showAiPrompt } from '../../stores/aiJobs/aiGateStore';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface AiConsentSwitch {
  isOn: boolean;
  isBusy: boolean;
  toggleConsent: () => void;
}

/** Switching off withdraws the consent at once. Switching on opens the consent sheet. */
export function useAiConsentSwitch(): AiConsentSwitch {
  const session = useSession();
  const isOn = hasAiConsent(useAccount().account);
  const withdraw = useAsyncAction(() => withdrawAiConsent(session));
  const toggleConsent = (): void => {
    if (isOn) withdraw.runAction();
    else void showAiPrompt(session, { blocker: 'consent', tokenCost: 0, heldTokens: 0 });
  };
  return { isOn, isBusy: withdraw.isRunning, toggleConsent };
}
