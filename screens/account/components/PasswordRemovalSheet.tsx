import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Illustration } from '../../../components/Illustration';
import { useEmailLink } from '../../../hooks/account/useEmailAddress';
import { usePasswordRemovalNotice } from '../../../hooks/account/usePasswordRemovalNotice';
import { useSession } from '../../../hooks/useSession';
import { PROVIDER_LABELS } from '../../../utils/account/providerLabels';

export const PasswordRemovalSheet: React.FC = () => {
  const { user, services } = useSession();
  const { name } = PROVIDER_LABELS[services.deviceSignIn.provider];
  const { isVisible, dismissNotice } = usePasswordRemovalNotice();
  const passwordLink = useEmailLink('newPassword', user.email ?? '');
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      artwork={<Illustration name="mascot-wave" scale={2} />}
      title={`You now sign in with ${name}`}
      message={`Your email wasn’t verified yet, so ${name} replaced your password to keep the account safe. Nothing else changed. Set a new password to use both.`}
      confirmLabel="Email me a password link"
      cancelLabel="Not now"
      onConfirm={() => {
        dismissNotice();
        passwordLink.runAction();
      }}
      onCancel={dismissNotice}
    />
  );
};
