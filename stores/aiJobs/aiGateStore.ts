import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AiBlocker } from '../../utils/aiJobs/findAiBlocker';
import type { UserSession } from '../UserSession';

export interface AiPrompt {
  /** 'trial' is a low balance of an account that can still start its free week. */
  blocker: Exclude<AiBlocker, 'plan'> | 'trial';
  tokenCost: number;
  /** Tokens of `tokenCost` that the server already holds for the action. */
  heldTokens: number;
}

interface AiGateState {
  /** The latest prompt. It stays set while its sheet closes. */
  prompt: AiPrompt | null;
  /** Set while the prompt is open. `isResolved` is true after the user removed the blocker. */
  closePrompt: ((isResolved: boolean) => void) | null;
}

export function createAiGateStore(): StoreApi<AiGateState> {
  return createStore<AiGateState>(() => ({ prompt: null, closePrompt: null }));
}

/** Opens the sheet for `prompt` and resolves to whether the user removed its blocker. */
export function showAiPrompt(session: UserSession, prompt: AiPrompt): Promise<boolean> {
  const store = session.getStore(createAiGateStore);
  store.getState().closePrompt?.(false);
  return new Promise((resolve) => {
    const closePrompt = (isResolved: boolean): void => {
      store.setState({ closePrompt: null });
      resolve(isResolved);
    };
    store.setState({ prompt, closePrompt });
  });
}
