import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('sends a password reset to the address already typed', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await pressControl('I already have an account');
  await enterText('Email', 'mia@example.com');

  await pressControl('Forgot your password?');
  await pressControl('Send the link');

  expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('mia@example.com');
});
