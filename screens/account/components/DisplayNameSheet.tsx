import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useDisplayNameForm } from '../../../hooks/account/useDisplayNameForm';
import { FormTextField } from '../../components/FormTextField';

interface DisplayNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** A name that was typed but not saved is still there when the sheet opens again. */
export const DisplayNameSheet: React.FC<DisplayNameSheetProps> = ({ isVisible, onClose }) => {
  const { form, submitForm, isSubmitting, formError } = useDisplayNameForm(onClose);
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="What should friends call you?"
      confirmLabel="Save"
      isBusy={isSubmitting}
      error={formError}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmationSheet>
  );
};
