import { useEffect, useState } from 'react';
import type { EmailStatus } from '../../services/EmailAddressService';
import { requestEmailChange, signUp } from '../../stores/account/emailAddress';
import { assertOnline } from '../../stores/connection';
import { createEmailChangeFormSchema } from '../../utils/account/credentialSchemas';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useIsAppInForeground } from '../useIsAppInForeground';
import { useIsOnline } from '../useIsOnline';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export function useSignUp(): (email: string, password: string) => Promise<void> {
  const services = useServices();
  return (email, password) => signUp(services, email, password);
}

/** Null until the server has answered. It asks again when the user returns from their inbox. */
export function useEmailStatus(): EmailStatus | null {
  const { emailAddress, reportError } = useServices();
  const isInForeground = useIsAppInForeground();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<EmailStatus | null>(null);
  useEffect(() => {
    if (isInForeground && isOnline) emailAddress.fetchStatus().then(setStatus, reportError);
  }, [emailAddress, reportError, isInForeground, isOnline]);
  return status;
}

export function useEmailLink(kind: 'verification' | 'newPassword', email: string): AsyncAction<[]> {
  const services = useServices();
  const showToast = useToast();
  return useAsyncAction(async () => {
    assertOnline(services);
    if (kind === 'verification') await services.emailAddress.sendVerification();
    else await services.auth.sendPasswordReset(email);
    showToast({ message: `We sent a link to ${email}.`, tone: 'success' });
  });
}

export function useEmailChangeForm(
  currentEmail: string,
  onRequested: (newEmail: string) => void,
): ServerForm<{ email: string; password: string }> {
  const session = useSession();
  const serverForm = useServerForm({
    schema: createEmailChangeFormSchema(currentEmail),
    defaultValues: { email: '', password: '' },
    async sendValues({ email, password }) {
      await requestEmailChange(session, email, password);
      serverForm.form.reset();
      onRequested(email);
    },
    fieldsByErrorCode: {
      invalidEmail: 'email',
      emailInUse: 'email',
      invalidCredentials: 'password',
    },
  });
  return serverForm;
}
