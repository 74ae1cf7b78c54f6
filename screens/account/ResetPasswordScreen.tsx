import React, { useState } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { useServerForm } from '../../hooks/useServerForm';
import { useServices } from '../../hooks/useServices';
import type { OnboardingScreenProps } from '../../types/navigation';
import { resetPasswordFormSchema } from '../../utils/account/credentialSchemas';
import { FormTextField } from '../components/FormTextField';
import { EMAIL_INPUT_PROPS } from './components/emailInputProps';
import { OnboardingHeading } from './components/OnboardingHeading';

export const ResetPasswordScreen: React.FC<OnboardingScreenProps<'ResetPassword'>> = ({
  navigation,
  route,
}) => {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const { form, submitForm, isSubmitting, formError } = useServerForm({
    schema: resetPasswordFormSchema,
    defaultValues: { email: route.params.email },
    sendValues: async ({ email }) => {
      await auth.sendPasswordReset(email);
      setRecipientEmail(email);
    },
    fieldsByErrorCode: { invalidEmail: 'email' },
  });
  const header = <Header onBack={() => navigation.goBack()} />;

  if (recipientEmail) {
    return (
      <Screen isScrollable header={header}>
        <OnboardingHeading title="Check your email" subtitle="It can take a minute to arrive." />
        <InlineMessage
          tone="success"
          message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
        />
        <Button label="Back to sign in" onPress={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable header={header}>
      <OnboardingHeading
        title="Reset your password"
        subtitle="We’ll email you a link to choose a new one."
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {formError && <InlineMessage tone="error" message={formError} />}
      <Button label="Send the link" onPress={submitForm} isBusy={isSubmitting} />
    </Screen>
  );
};
