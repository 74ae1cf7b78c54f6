import React from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { useSignUp } from '../../hooks/account/useEmailAddress';
import { useServerForm } from '../../hooks/useServerForm';
import type { OnboardingScreenProps } from '../../types/navigation';
import { signUpFormSchema } from '../../utils/account/credentialSchemas';
import { AlternativePrompt } from './components/AlternativePrompt';
import { CredentialFields } from './components/CredentialFields';
import { DeviceSignInButton } from './components/DeviceSignInButton';
import { OnboardingHeading } from './components/OnboardingHeading';

export const SignUpScreen: React.FC<OnboardingScreenProps<'SignUp'>> = ({ navigation }) => {
  const signUp = useSignUp();
  const { form, submitForm, isSubmitting, formError } = useServerForm({
    schema: signUpFormSchema,
    defaultValues: { email: '', password: '' },
    sendValues: ({ email, password }) => signUp(email, password),
    fieldsByErrorCode: { invalidEmail: 'email', emailInUse: 'email', weakPassword: 'password' },
  });

  return (
    <Screen isScrollable header={<Header title="Step 1 of 2" onBack={() => navigation.goBack()} />}>
      <OnboardingHeading title="Create your account" subtitle="Your closet is a minute away." />
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      {formError && <InlineMessage tone="error" message={formError} />}
      <Button label="Create account" onPress={submitForm} isBusy={isSubmitting} />
      <DeviceSignInButton />
      <AlternativePrompt
        question="Have an account?"
        actionLabel="Sign in"
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  );
};
