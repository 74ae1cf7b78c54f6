import React from 'react';
import type { ServerForm } from '../../../hooks/useServerForm';
import { MIN_PASSWORD_LENGTH } from '../../../utils/account/credentialSchemas';
import { FormTextField } from '../../components/FormTextField';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

interface CredentialFieldsProps {
  form: ServerForm<{ email: string; password: string }>['form'];
  emailLabel?: string;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export const CredentialFields: React.FC<CredentialFieldsProps> = ({
  form,
  emailLabel = EMAIL_INPUT_PROPS.label,
  isNewPassword = false,
  onSubmit,
}) => (
  <>
    <FormTextField
      {...EMAIL_INPUT_PROPS}
      control={form.control}
      name="email"
      label={emailLabel}
      // iOS saves and fills a password together with the field of this type.
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('password')}
    />
    <FormTextField
      control={form.control}
      name="password"
      label="Password"
      hint={isNewPassword && `At least ${MIN_PASSWORD_LENGTH} characters`}
      isPassword
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  </>
);
