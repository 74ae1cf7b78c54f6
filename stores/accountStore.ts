import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { accountSchema, AI_CONSENT_VERSION, type Account } from '../common/account';
import { getAiRecipientCallable } from '../common/callables/aiJobs';
import { getAccountPath, getProfilePath } from '../common/firestorePaths';
import { profileSchema, type Profile } from '../common/profile';
import { getUserKeyPrefix } from '../services/storage/RecordRepository';
import type { Unsubscribe } from '../types/subscription';
import { assertOnline } from './connection';
import type { UserSession } from './UserSession';

export interface AccountState {
  /** 'missing' means that the user has signed up but not yet claimed a handle. */
  status: 'loading' | 'missing' | 'ready' | 'failed';
  /** The last known values. They stay set after a deletion, while the screens unmount. */
  account: Account | null;
  profile: Profile | null;
}

interface AccountStore extends StoreApi<AccountState> {
  /** Restarts the listeners now. After an error they also restart by themselves. */
  retryLoad(): void;
}

export const LISTENER_RESTART_DELAY_MS = 15_000;

export const accountCacheSchema = z.object({ account: accountSchema, profile: profileSchema });

/** Follows the user's two server documents and caches them, so that an offline launch works. */
export function createAccountStore(session: UserSession): AccountStore {
  const { database, keyValueStore, reportError } = session.services;
  const { uid } = session.user;
  const cacheKey = `${getUserKeyPrefix(uid)}cache/account`;
  const store = createStore<AccountState>(() => ({
    status: 'loading',
    account: null,
    profile: null,
  }));
  let subscriptions: Unsubscribe[] = [];
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isAccountMissing = false;

  function applyDocuments(documents: Partial<AccountState>): void {
    const { account, profile } = { ...store.getState(), ...documents };
    store.setState({ account, profile });
    if (!account || !profile || isAccountMissing) return;
    store.setState({ status: 'ready' });
    keyValueStore.writeValue(cacheKey, JSON.stringify({ account, profile })).catch(reportError);
  }

  function applyAccount(account: Account | null): void {
    isAccountMissing = account === null;
    if (account) applyDocuments({ account });
    else store.setState({ status: 'missing' });
  }

  /** An error ends its listener, which would freeze the balance, plan and consent. */
  function handleError(error: unknown): void {
    if (store.getState().status !== 'ready') store.setState({ status: 'failed' });
    reportError(error);
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartListeners, LISTENER_RESTART_DELAY_MS);
  }

  function stopListeners(): void {
    clearTimeout(restartTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  function restartListeners(): void {
    stopListeners();
    if (session.hasEnded()) return;
    subscriptions = [
      database.watchDocument(getAccountPath(uid), accountSchema, {
        onValue: applyAccount,
        onError: handleError,
      }),
      database.watchDocument(getProfilePath(uid), profileSchema, {
        onValue: (profile) => {
          if (profile) applyDocuments({ profile });
        },
        onError: handleError,
      }),
    ];
  }

  function retryLoad(): void {
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    restartListeners();
  }

  async function loadCache(): Promise<void> {
    const [json] = await keyValueStore.readValues([cacheKey]);
    if (json) store.setState({ status: 'ready', ...accountCacheSchema.parse(JSON.parse(json)) });
  }

  void loadCache().catch(reportError).then(restartListeners);
  session.onEnd(stopListeners);
  return { ...store, retryLoad };
}

/** Resolves to the name of the outside AI service that receives photos, or to null. */
export async function fetchAiRecipient({ services }: UserSession): Promise<string | null> {
  assertOnline(services);
  return (await services.functions.callFunction(getAiRecipientCallable, {})).recipientName;
}

async function updateAiConsent(
  session: UserSession,
  fields: Pick<Account, 'aiConsentVersion' | 'aiConsentRecipient'>,
): Promise<void> {
  assertOnline(session.services);
  await session.services.database.updateDocument(getAccountPath(session.user.uid), fields);
}

/** `recipientName` is the one that the consent sheet showed. */
export function giveAiConsent(session: UserSession, recipientName: string | null): Promise<void> {
  return updateAiConsent(session, {
    aiConsentVersion: AI_CONSENT_VERSION,
    aiConsentRecipient: recipientName,
  });
}

export function withdrawAiConsent(session: UserSession): Promise<void> {
  return updateAiConsent(session, { aiConsentVersion: null });
}
