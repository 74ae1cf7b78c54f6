import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import {
  useDeviceSignInDeletion,
  usePasswordDeletion,
} from '../../../hooks/account/useAccountDeletion';
import { useServices } from '../../../hooks/useServices';
import { PROVIDER_LABELS } from '../../../utils/account/providerLabels';
import { FormTextField } from '../shared/FormTextField';

const SHEET_PROPS = {
  title: 'Delete everything?',
  confirmLabel: 'Delete forever',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

interface DeletionSheetProps {
  isVisible: boolean;
  onCancel: () => void;
}

export const PasswordDeletionSheet: React.FC<DeletionSheetProps> = ({ isVisible, onCancel }) => {
  const { form, submit, isSubmitting, formError } = usePasswordDeletion();
  const handleCancel = (): void => {
    form.reset();
    onCancel();
  };
  return (
    <ConfirmationSheet
      {...SHEET_PROPS}
      isVisible={isVisible}
      message="This can’t be undone. Enter your password to confirm it’s you."
      isBusy={isSubmitting}
      error={formError}
      onConfirm={submit}
      onCancel={handleCancel}
    >
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </ConfirmationSheet>
  );
};

export const DeviceSignInDeletionSheet: React.FC<DeletionSheetProps> = (props) => {
  const { name } = PROVIDER_LABELS[useServices().deviceSignIn.provider];
  const deletion = useDeviceSignInDeletion();
  return (
    <ConfirmationSheet
      {...SHEET_PROPS}
      {...props}
      message={`This can’t be undone. ${name} will ask you to confirm it’s you.`}
      isBusy={deletion.isRunning}
      error={deletion.errorMessage}
      onConfirm={deletion.run}
    />
  );
};
