import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { useServerForm } from '../../hooks/useServerForm';
import { useServices } from '../../hooks/useServices';
import type { OnboardingScreenProps } from '../../types/navigation';
import { signInFormSchema } from '../../utils/account/credentialSchemas';
import { AlternativePrompt } from './components/AlternativePrompt';
import { CredentialFields } from './components/CredentialFields';
import { DeviceSignInButton } from './components/DeviceSignInButton';
import { OnboardingHeading } from './components/OnboardingHeading';

export const SignInScreen: React.FC<OnboardingScreenProps<'SignIn'>> = ({ navigation }) => {
  const { auth } = useServices();
  const { form, submitForm, isSubmitting, formError } = useServerForm({
    schema: signInFormSchema,
    defaultValues: { email: '', password: '' },
    sendValues: ({ email, password }) => auth.signIn(email, password),
    fieldsByErrorCode: { invalidEmail: 'email', invalidCredentials: 'password' },
  });

  return (
    <Screen isScrollable header={<Header onBack={() => navigation.goBack()} />}>
      <OnboardingHeading title="Welcome back" subtitle="Your closet missed you." />
      <CredentialFields form={form} onSubmit={submitForm} />
      <Button
        variant="text"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.forgotLink}
      />
      {formError && <InlineMessage tone="error" message={formError} />}
      <Button label="Sign in" onPress={submitForm} isBusy={isSubmitting} />
      <DeviceSignInButton />
      <AlternativePrompt
        question="New here?"
        actionLabel="Create an account"
        onPress={() => navigation.replace('SignUp')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-start', paddingHorizontal: 0, marginTop: -8 },
});
