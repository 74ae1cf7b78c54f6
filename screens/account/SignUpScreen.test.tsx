import { screen } from '@testing-library/react-native';
import { AppError } from '../../common/errors';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('names the minimum length of a short password', async () => {
  await renderApp({ isSignedIn: false, account: null });
  await pressControl('Get started');
  await enterText('Email', 'mia@example.com');
  await enterText('Password', 'short');

  await pressControl('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('goes on to the ID although the verification link cannot be sent', async () => {
  const { services } = await renderApp({ isSignedIn: false, account: null });
  services.emailAddress.sendVerification.mockRejectedValue(new AppError('rateLimited', 'Quota'));
  await pressControl('Get started');
  await enterText('Email', 'mia@example.com');
  await enterText('Password', 'long-enough');

  await pressControl('Create account');

  expect(await screen.findByRole('heading', { name: 'Pick your ID' })).toBeOnTheScreen();
  expect(services.emailAddress.sendVerification).toHaveBeenCalledTimes(1);
});
