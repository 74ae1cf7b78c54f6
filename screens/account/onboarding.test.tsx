import { screen, waitFor } from '@testing-library/react-native';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '../../common/callables/accountData';
import { checkHandleCallable, claimHandleCallable } from '../../common/callables/accounts';
import { AppError } from '../../common/errors';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

async function submitSignIn(email: string, password: string) {
  await pressControl('I already have an account');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

describe('signing in', () => {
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

  it('sends a password reset to the address already typed', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await pressControl('I already have an account');
    await enterText('Email', 'mia@example.com');

    await pressControl('Forgot your password?');
    await pressControl('Send the link');

    expect(await screen.findByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
    expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('mia@example.com');
  });
});

describe('signing up', () => {
  it('names the minimum length of a short password', async () => {
    await renderApp({ isSignedIn: false, account: null });
    await pressControl('Get started');
    await enterText('Email', 'mia@example.com');
    await enterText('Password', 'short');

    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('claims " @Mia " as mia', async () => {
    const { services } = await renderApp({ account: null });
    services.functions.handle(claimHandleCallable, ({ handle }) => ({ handle }));

    await enterText('Your ID', ' @Mia ');
    await pressControl('Open my closet');

    await waitFor(() =>
      expect(services.functions.listRequests(claimHandleCallable)).toEqual([{ handle: 'mia' }]),
    );
  });

  it('says while typing that an ID is taken', async () => {
    const { services } = await renderApp({ account: null });
    services.functions.handle(checkHandleCallable, () => ({ isAvailable: false }));

    await enterText('Your ID', 'mia');

    expect(await screen.findByText('That ID is taken. Try another.')).toBeOnTheScreen();
  });

  it('deletes a user who has not claimed a handle', async () => {
    const { services } = await renderApp({ account: null });
    services.functions.handle(deleteAccountCallable, () => ({}));
    await pressControl('Delete my account');

    await enterText('Password', 'correct horse');
    await pressControl('Delete forever');

    expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
  });

  it('shows in the sheet that the deletion did not reach the server', async () => {
    const { functions } = (await renderApp({ account: null })).services;
    functions.handle(deleteAccountCallable, () => {
      throw new AppError('serverUnreachable', 'Test outage');
    });
    functions.handle(checkAccountDeletionCallable, () => ({ isDeleted: false }));
    await pressControl('Delete my account');

    await enterText('Password', 'correct horse');
    await pressControl('Delete forever');

    expect(await screen.findByText(/We can’t reach Pixdrobe/)).toBeOnTheScreen();
  });
});

it('opens the privacy policy while signed out', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Privacy Policy', 'link');

  expect(await screen.findByRole('heading', { name: 'On our server' })).toBeOnTheScreen();
});

describe('launching offline', () => {
  it('reaches the Closet with the cached account', async () => {
    const device = createTestDevice();
    (await launchApp(device)).unmount();
    device.services.connectivity.setOnline(false);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  });

  it('explains that the first sign-in on a phone needs a connection', async () => {
    const device = createTestDevice();
    device.services.connectivity.setOnline(false);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });
});
