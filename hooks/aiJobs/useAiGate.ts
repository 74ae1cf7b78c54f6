import { hasActivePlan } from '../../common/account';
import type { AiJobKind } from '../../common/aiJobs';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { createAccountStore, giveAiConsent } from '../../stores/accountStore';
import { createAiGateStore, showAiPrompt, type AiPrompt } from '../../stores/aiJobs/aiGateStore';
import { startTrial } from '../../stores/billing/startTrial';
import type { UserSession } from '../../stores/UserSession';
import { findAiBlocker } from '../../utils/aiJobs/findAiBlocker';
import { canStartTrial } from '../../utils/billing/planTexts';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession, useSessionState } from '../useSession';

interface AiActionCost {
  tokenCost: number;
  /** Tokens of `tokenCost` that the server already holds for the action. */
  heldTokens: number;
  /** The balance with which the action can start, if it needs less than it will cost in all. */
  minBalance?: number;
}

type CheckAiAction = (kind: AiJobKind, cost?: AiActionCost) => Promise<boolean>;

const SINGLE_IMAGE_COST: AiActionCost = { tokenCost: TOKENS_PER_IMAGE, heldTokens: 0 };

async function checkAiAction(
  session: UserSession,
  kind: AiJobKind,
  cost: AiActionCost,
  openPlans: () => void,
): Promise<boolean> {
  const { tokenCost, heldTokens, minBalance = tokenCost - heldTokens } = cost;
  const { account } = session.getStore(createAccountStore).getState();
  if (!account) return false;
  const nowMs = Date.now();
  const isOnline = session.services.connectivity.isOnline();
  const blocker = findAiBlocker({ kind, tokenCost: minBalance, account, isOnline, nowMs });
  if (blocker === 'plan') {
    openPlans();
    return false;
  }
  if (blocker === 'balance' && canStartTrial(account, hasActivePlan(account, nowMs))) {
    const hasStarted = await showAiPrompt(session, { blocker: 'trial', tokenCost, heldTokens });
    return hasStarted && checkAiAction(session, kind, cost, openPlans);
  }
  return blocker ? showAiPrompt(session, { blocker, tokenCost, heldTokens }) : true;
}

/**
 * Returns the check that precedes every AI action: offline, plan, balance, consent. It explains the
 * first blocker to the user, and resolves to true when there is none, or when the user removes each
 * by starting the free week or agreeing to AI.
 */
export function useAiGate(): CheckAiAction {
  const session = useSession();
  const navigation = useAppNavigation();

  const openPlans = (): void => navigation.navigate('Plan', { reason: 'avatar' });
  return (kind, cost = SINGLE_IMAGE_COST) => checkAiAction(session, kind, cost, openPlans);
}

interface AiPromptControls {
  prompt: AiPrompt | null;
  isOpen: boolean;
  dismissPrompt: () => void;
  agreeToAi: AsyncAction<[recipientName: string | null]>;
  acceptTrial: AsyncAction<[]>;
}

/** The state of the gate's sheets. */
export function useAiPrompt(): AiPromptControls {
  const session = useSession();
  const { prompt, closePrompt } = useSessionState(createAiGateStore);
  const agreeToAi = useAsyncAction(async (recipientName: string | null) => {
    await giveAiConsent(session, recipientName);
    closePrompt?.(true);
  }, 'inline');
  const acceptTrial = useAsyncAction(async () => {
    await startTrial(session);
    closePrompt?.(true);
  }, 'inline');
  const dismissPrompt = (): void => closePrompt?.(false);
  return { prompt, isOpen: closePrompt !== null, dismissPrompt, agreeToAi, acceptTrial };
}
