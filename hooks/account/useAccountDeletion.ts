import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { getErrorCode } from '../../common/errors';
import type { DeletionState } from '../../stores/account/deletionStore';
import { createAccountStore } from '../../stores/accountStore';
import { assertOnline } from '../../stores/connection';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useServices } from '../useServices';
import { useSession, useSessionState } from '../useSession';
import { useAppStores } from './useAppStores';

const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

/**
 * Whether the account is linked to Apple or Google; null until Auth has restored the user. It is
 * read once, because the deletion signs the user out while the component is mounted.
 */
export function useHasDeviceSignIn(): boolean | null {
  const { auth, deviceSignIn, reportError } = useServices();
  const [hasDeviceSignIn, setHasDeviceSignIn] = useState<boolean | null>(null);
  useEffect(() => {
    auth.hasProvider(deviceSignIn.provider).then(setHasDeviceSignIn, reportError);
  }, [auth, deviceSignIn, reportError]);
  return hasDeviceSignIn;
}

/** Deletes the account of a user who confirms with their password. */
export function usePasswordDeletion(): ServerForm<{ password: string }> {
  const { services, user } = useSession();
  const { deletion } = useAppStores();
  const serverForm: ServerForm<{ password: string }> = useServerForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    async sendValues({ password }) {
      try {
        await services.auth.reauthenticate({ password });
      } catch (error) {
        if (getErrorCode(error) !== 'invalidCredentials') throw error;
        // The code's default message names an email field, which this form lacks.
        serverForm.form.setError('password', { message: 'That’s not your password. Try again.' });
        return services.haptics.playEffect('error');
      }
      await deletion.deleteAccount(user.uid);
    },
  });
  return serverForm;
}

/** Deletes the account of a user who confirms with Apple or Google. Cancelling there is silent. */
export function useDeviceSignInDeletion(): AsyncAction<[]> {
  const { services, user } = useSession();
  const { deletion } = useAppStores();
  return useAsyncAction(async () => {
    assertOnline(services);
    const credential = await services.deviceSignIn.requestCredential();
    if (!credential) return;
    await services.auth.reauthenticate(credential);
    await deletion.deleteAccount(user.uid, credential.appleAuthorization);
  }, 'inline');
}

interface DeletionStatus extends DeletionState {
  resume: AsyncAction<[]>;
  dismissNotice: () => void;
}

export function useDeletionStatus(): DeletionStatus {
  const { deletion } = useAppStores();
  return {
    ...useStore(deletion),
    resume: useAsyncAction(() => deletion.resumeDeletions()),
    dismissNotice: () => deletion.setState({ hasFinished: false }),
  };
}

/** True while this phone deletes the user's account. False for a user who never claimed a handle. */
export function useIsDeletingAccount(): boolean {
  const { uid } = useSession().user;
  const { account } = useSessionState(createAccountStore);
  const { pendingUids } = useDeletionStatus();
  return account !== null && pendingUids.includes(uid);
}

/** True once the account that this phone knew is gone from the server. */
export function useIsAccountDeleted(): boolean {
  const { status, account } = useSessionState(createAccountStore);
  return status === 'missing' && account !== null;
}

export function useLocalDataErasure(): AsyncAction<[]> {
  const { uid } = useSession().user;
  const { deletion } = useAppStores();
  return useAsyncAction(() => deletion.eraseLocalData(uid));
}
