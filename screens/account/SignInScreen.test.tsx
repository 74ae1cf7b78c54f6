import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { AppError } from '../../common/errors';
import type { SignInButtonProps } from '../../services/AccountServices';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

async function submitSignIn(email: string, password: string) {
  await pressControl('I already have an account');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

it('shows no error after a cancelled device sign-in', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.deviceSignIn.requestCredential.mockResolvedValue(null);
  await pressControl('I already have an account');

  await pressControl('Continue with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
  expect(services.auth.signInWithDevice).not.toHaveBeenCalled();
});

it('signs in through the provider’s own button', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  const SystemButton = ({ onPress }: SignInButtonProps) => (
    <Button title="Continue" aria-label="System button" onPress={onPress} />
  );
  Object.assign(services.deviceSignIn, { Button: SystemButton });
  await pressControl('I already have an account');

  await pressControl('System button');

  expect(services.auth.signInWithDevice).toHaveBeenCalledTimes(1);
});

it('explains a refused device sign-in', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.deviceSignIn.requestCredential.mockRejectedValue(
    new AppError('signInRefused', 'Test refusal'),
  );
  await pressControl('I already have an account');

  await pressControl('Continue with Apple');

  expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  expect(services.auth.signInWithDevice).not.toHaveBeenCalled();
});

it('trims and lowers the typed email', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await submitSignIn(' Mia@Example.com ', 'correct horse');

  expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  expect(services.auth.signIn).toHaveBeenCalledWith('mia@example.com', 'correct horse');
});

it('shows a refusal and keeps what was typed', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.auth.signIn.mockRejectedValue(new AppError('invalidCredentials', 'Wrong password'));

  await submitSignIn('mia@example.com', 'wrong horse');

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@example.com');
});

it('says so when the phone is offline', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.connectivity.setOnline(false);

  await submitSignIn('mia@example.com', 'correct horse');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});
