import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import {
  useDeviceSignInDeletion,
  useHasDeviceSignIn,
  usePasswordDeletion,
} from '../../../hooks/account/useAccountDeletion';
import { useServices } from '../../../hooks/useServices';
import { PROVIDER_LABELS } from '../../../utils/account/providerLabels';
import { FormTextField } from '../../components/FormTextField';

const SHEET_PROPS = {
  confirmLabel: 'Delete forever',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

interface DeletionSheetProps {
  isVisible: boolean;
  title: string;
  onCancel: () => void;
}

const PasswordDeletionSheet: React.FC<DeletionSheetProps> = ({ onCancel, ...sheetProps }) => {
  const { form, submitForm, isSubmitting, formError } = usePasswordDeletion();
  const handleCancel = (): void => {
    form.reset();
    onCancel();
  };
  return (
    <ConfirmationSheet
      {...SHEET_PROPS}
      {...sheetProps}
      message="This can’t be undone. Enter your password to confirm it’s you."
      isBusy={isSubmitting}
      error={formError}
      onConfirm={submitForm}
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

const DeviceSignInDeletionSheet: React.FC<DeletionSheetProps> = (sheetProps) => {
  const { name } = PROVIDER_LABELS[useServices().deviceSignIn.provider];
  const deletion = useDeviceSignInDeletion();
  return (
    <ConfirmationSheet
      {...SHEET_PROPS}
      {...sheetProps}
      message={`This can’t be undone. ${name} will ask you to confirm it’s you.`}
      isBusy={deletion.isRunning}
      error={deletion.errorMessage}
      onConfirm={deletion.runAction}
    />
  );
};

/** Reauthenticates the user with the provider that they signed up with, then deletes the account. */
export const DeletionSheet: React.FC<DeletionSheetProps> = (sheetProps) => {
  const hasDeviceSignIn = useHasDeviceSignIn();
  if (hasDeviceSignIn === null) {
    return (
      <ConfirmationSheet
        {...SHEET_PROPS}
        {...sheetProps}
        message="Checking how you sign in…"
        isConfirmDisabled
        onConfirm={() => undefined}
      />
    );
  }
  const ProviderSheet = hasDeviceSignIn ? DeviceSignInDeletionSheet : PasswordDeletionSheet;
  return <ProviderSheet {...sheetProps} />;
};
