import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AiBlocker } from '../../utils/aiJobs/findAiBlocker';
import type { UserSession } from '../UserSession';

export interface AiPrompt {
  blocker: Exclude<AiBlocker, 'plan'>;
  tokenCost: number;
  /** Tokens of `tokenCost` that the server already holds for the action. */
  heldTokens: number;
}

interface AiGateState {
  /** The latest prompt. It stays set while its sheet closes. */
  prompt: AiPrompt | null;
  /** Set while the prompt is open. `isAllowed` is true only after the user agreed to AI. */
  closePrompt: ((isAllowed: boolean) => void) | null;
}

export function createAiGateStore(): StoreApi<AiGateState> {
  return createStore<AiGateState>(() => ({ prompt: null, closePrompt: null }));
}

/** Opens the sheet for `prompt` and resolves to whether the action may go on. */
export function showAiPrompt(session: UserSession, prompt: AiPrompt): Promise<boolean> {
  const store = session.getStore(createAiGateStore);
  store.getState().closePrompt?.(false);
  return new Promise((resolve) => {
    const closePrompt = (isAllowed: boolean): void => {
      store.setState({ closePrompt: null });
      resolve(isAllowed);
    };
    store.setState({ prompt, closePrompt });
  });
}
