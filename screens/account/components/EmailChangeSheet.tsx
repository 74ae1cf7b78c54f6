import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useEmailChangeForm } from '../../../hooks/account/useEmailAddress';
import { CredentialFields } from './CredentialFields';

interface EmailChangeSheetProps {
  isVisible: boolean;
  currentEmail: string;
  onRequested: (newEmail: string) => void;
  onClose: () => void;
}

export const EmailChangeSheet: React.FC<EmailChangeSheetProps> = ({
  isVisible,
  currentEmail,
  onRequested,
  onClose,
}) => {
  const { form, submitForm, isSubmitting, formError } = useEmailChangeForm(
    currentEmail,
    onRequested,
  );
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Change your email"
      message="We’ll send a link to the new address."
      confirmLabel="Send the link"
      isBusy={isSubmitting}
      error={formError}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <CredentialFields form={form} emailLabel="New email" onSubmit={submitForm} />
    </ConfirmationSheet>
  );
};
