import type { AiJobKind } from '../../common/aiJobs';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { createAccountStore, giveAiConsent } from '../../stores/accountStore';
import { createAiGateStore, showAiPrompt, type AiPrompt } from '../../stores/aiJobs/aiGateStore';
import { findAiBlocker } from '../../utils/aiJobs/findAiBlocker';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession, useSessionState } from '../useSession';

interface AiActionCost {
  tokenCost: number;
  /** Tokens of `tokenCost` that the server already holds for the action. */
  heldTokens: number;
}

type CheckAiAction = (kind: AiJobKind, cost?: AiActionCost) => Promise<boolean>;

/**
 * Returns the check that precedes every AI action: offline, plan, balance, consent. It explains the
 * first blocker to the user, and resolves to true when there is none or the user agrees to AI.
 */
export function useAiGate(): CheckAiAction {
  const session = useSession();
  const navigation = useAppNavigation();

  return async (
    kind,
    { tokenCost, heldTokens } = { tokenCost: TOKENS_PER_IMAGE, heldTokens: 0 },
  ) => {
    const { account } = session.getStore(createAccountStore).getState();
    if (!account) return false;
    const blocker = findAiBlocker({
      kind,
      tokenCost: tokenCost - heldTokens,
      account,
      isOnline: session.services.connectivity.isOnline(),
      nowMs: Date.now(),
    });
    if (blocker === 'plan') {
      navigation.navigate('Plan', { reason: 'avatar' });
      return false;
    }
    return blocker ? showAiPrompt(session, { blocker, tokenCost, heldTokens }) : true;
  };
}

interface AiPromptControls {
  prompt: AiPrompt | null;
  isOpen: boolean;
  dismiss: () => void;
  agreeToAi: AsyncAction<[recipientName: string | null]>;
}

/** The state of the gate's sheets. */
export function useAiPrompt(): AiPromptControls {
  const session = useSession();
  const { prompt, closePrompt } = useSessionState(createAiGateStore);
  const agreeToAi = useAsyncAction(async (recipientName: string | null) => {
    await giveAiConsent(session, recipientName);
    closePrompt?.(true);
  }, 'inline');
  const dismiss = (): void => {
    agreeToAi.clearError();
    closePrompt?.(false);
  };
  return { prompt, isOpen: closePrompt !== null, dismiss, agreeToAi };
}
