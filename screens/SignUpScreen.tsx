import React from 'react';
import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { InlineMessage } from '../components/InlineMessage';
import { Screen } from '../components/Screen';
import { useServerForm } from '../hooks/useServerForm';
import { useServices } from '../hooks/useServices';
import type { OnboardingScreenProps } from '../types/navigation';
import { MIN_PASSWORD_LENGTH, signUpFormSchema } from '../utils/credentialSchemas';
import { DeviceSignInButton } from './components/account/DeviceSignInButton';
import { AlternativePrompt } from './components/onboarding/AlternativePrompt';
import { EMAIL_INPUT_PROPS } from './components/onboarding/emailInputProps';
import { OnboardingHeading } from './components/onboarding/OnboardingHeading';
import { FormTextField } from './components/shared/FormTextField';

export const SignUpScreen: React.FC<OnboardingScreenProps<'SignUp'>> = ({ navigation }) => {
  const { auth } = useServices();
  const { form, submit, isSubmitting, formError } = useServerForm({
    schema: signUpFormSchema,
    defaultValues: { email: '', password: '' },
    sendValues: ({ email, password }) => auth.signUp(email, password),
    fieldsByErrorCode: { invalidEmail: 'email', emailInUse: 'email', weakPassword: 'password' },
  });

  return (
    <Screen isScrollable header={<Header title="Step 1 of 2" onBack={() => navigation.goBack()} />}>
      <OnboardingHeading title="Create your account" subtitle="Your closet is a minute away." />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {formError && <InlineMessage tone="error" message={formError} />}
      <Button label="Create account" onPress={submit} isBusy={isSubmitting} />
      <DeviceSignInButton />
      <AlternativePrompt
        question="Have an account?"
        actionLabel="Sign in"
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  );
};
