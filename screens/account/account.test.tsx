import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { deleteAccountCallable } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import { ServicesContext } from '../../hooks/useServices';
import { setSnapVisibility } from '../../stores/social/visibilityChanges';
import { createFullDevice, PICKED_URI } from '../../tests/support/app/backups';
import { buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { APPLE_CREDENTIAL } from '../../tests/support/app/fakeAccountServices';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';
import { CrashBoundary } from './components/CrashBoundary';

async function openSettings(device: TestDevice = createTestDevice()) {
  await launchApp(device);
  await pressControl(/My Page/, 'tab');
  await pressControl('Settings');
  return device;
}

it('stays on the sign-in screen after a cancelled and a refused device sign-in', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.deviceSignIn.requestCredential
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new AppError('signInRefused', 'Test refusal'));
  await pressControl('I already have an account');

  await pressControl('Continue with Apple');
  expect(screen.queryByRole('alert')).toBeNull();
  await pressControl('Continue with Apple');

  expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  expect(services.auth.signInWithDevice).not.toHaveBeenCalled();
});

it('withdraws AI consent, and asks for it again when switched back on', async () => {
  const { services } = await openSettings();

  await pressControl(/Allow AI features/, 'switch');
  expect(services.database.documents.get('users/mia')?.aiConsentVersion).toBeNull();
  await pressControl(/Allow AI features/, 'switch');

  expect(await screen.findByRole('heading', { name: 'OK to use AI?' })).toBeOnTheScreen();
});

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

it('copies and shares the invite code', async () => {
  const { sharing } = (await openSettings()).services;

  await pressControl('Copy invite code');
  await pressControl('Share invite code');

  expect(sharing.copyText).toHaveBeenCalledWith('K7PX4M');
  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7PX4M'));
});

it('keeps the chosen appearance across a restart', async () => {
  const device = await openSettings();
  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');
  screen.unmount();
  device.services.setNativeColorScheme.mockClear();

  await launchApp(device);

  expect(device.services.setNativeColorScheme.mock.calls).toEqual([['dark']]);
});

it('warns about an unsent change before signing out', async () => {
  const device = createTestDevice({ snaps: [buildSnap()] });
  await setSnapVisibility(device.startSession(), 'snap-1', 'friends');
  await openSettings(device);

  await pressControl('Sign out');

  expect(await screen.findByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
});

it('opens the list of blocked people', async () => {
  await openSettings();

  await pressControl('Blocked people');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('opens the plans from the profile', async () => {
  await openSettings();
  await pressControl('Profile: Mia');

  await pressControl(/^Plan/);

  expect(await screen.findByRole('heading', { name: 'Plan and Tokens' })).toBeOnTheScreen();
});

it('opens an email to the contact address, and copies it without a mail app', async () => {
  const { sharing } = (await openSettings()).services;
  sharing.openUrl.mockRejectedValue(new Error('No handler for mailto'));
  await pressControl('Help, terms and privacy');

  await pressControl(/Contact us/);

  expect(sharing.openUrl).toHaveBeenCalledWith('mailto:help@pixdrobe.test');
  await waitFor(() => expect(sharing.copyText).toHaveBeenCalledWith('help@pixdrobe.test'));
});

it('asks before leaving a backup, until it has been shared', async () => {
  await openSettings(createFullDevice());
  await pressControl('Export all data');
  await pressControl('Make a backup');

  await pressControl('Done');
  await pressControl('Stay');
  await pressControl('Save or share');
  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('names the cause when a picked file is no backup', async () => {
  const { disk, services } = await openSettings();
  disk.externalFiles.set(PICKED_URI, Buffer.from('A shopping list'));
  services.sharing.pickFile.mockResolvedValue({ uri: PICKED_URI, name: 'list.zip' });
  await pressControl('Restore from a backup');

  await pressControl('Choose a backup');

  expect(await screen.findByText('That file isn’t a Pixdrobe backup.')).toBeOnTheScreen();
});

it('deletes nothing after a wrong password', async () => {
  const device = await openSettings(createFullDevice());
  device.services.functions.handle(deleteAccountCallable, () => ({}));
  device.services.auth.reauthenticate.mockRejectedValue(new AppError('invalidCredentials', 'Test'));
  await pressControl('Delete all data');
  await pressControl('Delete my account');

  await enterText('Password', 'wrong-password');
  await pressControl('Delete forever');

  expect(await screen.findByText('That’s not your password. Try again.')).toBeOnTheScreen();
  expect(device.services.functions.listRequests(deleteAccountCallable)).toEqual([]);
});

it('deletes an Apple user’s account with a code for revoking the tokens', async () => {
  const device = createFullDevice();
  device.services.auth.hasProvider.mockReturnValue(true);
  device.services.functions.handle(deleteAccountCallable, () => {
    device.services.database.setDocument('users/mia', null);
    return {};
  });
  await openSettings(device);
  await pressControl('Delete all data');
  await pressControl('Delete my account');

  await pressControl('Delete forever');

  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
  expect(device.services.functions.listRequests(deleteAccountCallable)).toEqual([
    { appleAuthorization: APPLE_CREDENTIAL.appleAuthorization },
  ]);
});

it('reports a rendering error, and restarts from the crash screen', async () => {
  const { services } = createTestDevice();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  const Content = () => {
    if (isBroken) throw new Error('Test crash');
    return <Text>Closet</Text>;
  };
  render(
    <ServicesContext value={services}>
      <CrashBoundary onError={services.reportError}>
        <Content />
      </CrashBoundary>
    </ServicesContext>,
  );
  consoleError.mockRestore();
  isBroken = false;

  await userEvent.press(screen.getByRole('button', { name: 'Restart Pixdrobe' }));

  expect(services.reportError).toHaveBeenCalledWith(new Error('Test crash'));
  expect(screen.getByText('Closet')).toBeOnTheScreen();
});
