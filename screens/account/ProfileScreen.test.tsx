import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../common/errors';
import { openSettings } from '../../tests/support/app/accountSteps';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';

it('saves a display name without stray spaces', async () => {
  const { services } = await openSettings();
  await pressControl('Profile: Mia');
  await pressControl(/Display name/);

  await enterText('Your name', '  Mia   Rose ');
  await pressControl('Save');

  await waitFor(() =>
    expect(services.database.documents.get('profiles/mia')?.displayName).toBe('Mia Rose'),
  );
});

it('opens the plans from the profile', async () => {
  await openSettings();
  await pressControl('Profile: Mia');

  await pressControl(/^Plan/);

  expect(await screen.findByRole('heading', { name: 'Plan and Tokens' })).toBeOnTheScreen();
});

describe('an unverified email', () => {
  async function openProfile() {
    const device = createTestDevice();
    const status = { email: 'mia@exmaple.com', isVerified: false, hasPassword: true };
    device.services.emailAddress.fetchStatus.mockResolvedValue(status);
    await openSettings(device);
    await pressControl('Profile: Mia');
    return device.services;
  }

  async function submitChange() {
    await pressControl(/mia@exmaple.com/);
    await enterText('New email', ' Mia@Example.com ');
    await enterText('Password', 'secret-word');
    await pressControl('Send the link');
  }

  it('gets its link again', async () => {
    const { emailAddress } = await openProfile();

    await pressControl('Send link');

    expect(await screen.findByText('We sent a link to mia@exmaple.com.')).toBeOnTheScreen();
    expect(emailAddress.sendVerification).toHaveBeenCalledTimes(1);
  });

  it('is changed through a link to the new address', async () => {
    const { emailAddress } = await openProfile();

    await submitChange();

    expect(await screen.findByText(/Open the link we sent to mia@example.com/)).toBeOnTheScreen();
    expect(emailAddress.requestChange).toHaveBeenCalledWith('mia@example.com');
  });

  it('is not changed with a wrong password', async () => {
    const { auth, emailAddress } = await openProfile();
    auth.reauthenticate.mockRejectedValue(new AppError('invalidCredentials', 'Wrong password'));

    await submitChange();

    expect(await screen.findByText(/password don’t match/)).toBeOnTheScreen();
    expect(emailAddress.requestChange).not.toHaveBeenCalled();
  });
});

it('explains a password that Apple’s sign-in removed, and sends a link for a new one', async () => {
  const device = createTestDevice({ account: { hadPassword: true } });
  const { auth, emailAddress } = device.services;
  auth.hasProvider.mockResolvedValue(true);
  emailAddress.fetchStatus.mockResolvedValue({
    email: 'mia@example.com',
    isVerified: true,
    hasPassword: false,
  });
  await launchApp(device);
  await screen.findByRole('heading', { name: 'You now sign in with Apple' });

  await pressControl('Email me a password link');

  expect(await screen.findByText('We sent a link to mia@example.com.')).toBeOnTheScreen();
  expect(auth.sendPasswordReset).toHaveBeenCalledWith('mia@example.com');
});
