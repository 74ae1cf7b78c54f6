import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('names the minimum length of a short password', async () => {
  await renderApp({ isSignedIn: false, account: null });
  await pressControl('Get started');
  await enterText('Email', 'mia@example.com');
  await enterText('Password', 'short');

  await pressControl('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});
