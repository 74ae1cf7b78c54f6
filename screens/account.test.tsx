import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { deleteAccountCallable } from '../common/callables/accountData';
import { AppError } from '../common/errors';
import { ServicesContext } from '../hooks/useServices';
import { createFullPhone, PICKED_URI } from '../tests/support/app/backups';
import { buildSnap } from '../tests/support/app/builders';
import { createTestPhone, type TestPhone } from '../tests/support/app/createTestPhone';
import { APPLE_CREDENTIAL } from '../tests/support/app/fakeAccountServices';
import { enterText, launchApp, press, renderApp } from '../tests/support/app/renderApp';
import { setSnapVisibility } from '../stores/social/visibilityChanges';
import { CrashBoundary } from './components/account/CrashBoundary';

async function openSettings(phone: TestPhone = createTestPhone()) {
  await launchApp(phone);
  await press(/My Page/, 'tab');
  await press('Settings');
  return phone;
}

it('stays on the sign-in screen after a cancelled and a refused device sign-in', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.deviceSignIn.requestCredential
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new AppError('signInRefused', 'Test refusal'));
  await press('I already have an account');

  await press('Continue with Apple');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Continue with Apple');

  expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  expect(services.auth.signInWithDevice).not.toHaveBeenCalled();
});

it('withdraws AI consent, and asks for it again when switched back on', async () => {
  const { services } = await openSettings();

  await press(/Allow AI features/, 'switch');
  expect(services.database.documents.get('users/mia')?.aiConsentVersion).toBeNull();
  await press(/Allow AI features/, 'switch');

  expect(await screen.findByRole('heading', { name: 'OK to use AI?' })).toBeOnTheScreen();
});

it('saves a display name without stray spaces', async () => {
  const { services } = await openSettings();
  await press('Profile: Mia');
  await press(/Display name/);

  await enterText('Your name', '  Mia   Rose ');
  await press('Save');

  await waitFor(() =>
    expect(services.database.documents.get('profiles/mia')?.displayName).toBe('Mia Rose'),
  );
});

it('copies and shares the invite code', async () => {
  const { sharing } = (await openSettings()).services;

  await press('Copy invite code');
  await press('Share invite code');

  expect(sharing.copyText).toHaveBeenCalledWith('K7PX4M');
  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7PX4M'));
});

it('keeps the chosen appearance across a restart', async () => {
  const phone = await openSettings();
  await press(/Appearance/);
  await press('Dark', 'radio');
  screen.unmount();
  phone.services.setNativeColorScheme.mockClear();

  await launchApp(phone);

  expect(phone.services.setNativeColorScheme.mock.calls).toEqual([['dark']]);
});

it('warns about an unsent change before signing out', async () => {
  const phone = createTestPhone({ snaps: [buildSnap()] });
  await setSnapVisibility(phone.startSession(), 'snap-1', 'friends');
  await openSettings(phone);

  await press('Sign out');

  expect(await screen.findByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
});

it('opens the list of blocked people', async () => {
  await openSettings();

  await press('Blocked people');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('opens the plans from the profile', async () => {
  await openSettings();
  await press('Profile: Mia');

  await press(/^Plan/);

  expect(await screen.findByRole('heading', { name: 'Plan and Tokens' })).toBeOnTheScreen();
});

it('opens an email to the contact address, and copies it without a mail app', async () => {
  const { sharing } = (await openSettings()).services;
  sharing.openUrl.mockRejectedValue(new Error('No handler for mailto'));
  await press('Help, terms and privacy');

  await press(/Contact us/);

  expect(sharing.openUrl).toHaveBeenCalledWith('mailto:help@pixdrobe.test');
  await waitFor(() => expect(sharing.copyText).toHaveBeenCalledWith('help@pixdrobe.test'));
});

it('asks before leaving a backup, until it has been shared', async () => {
  await openSettings(createFullPhone());
  await press('Export all data');
  await press('Make a backup');

  await press('Done');
  await press('Stay');
  await press('Save or share');
  await press('Done');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('names the cause when a picked file is no backup', async () => {
  const { disk, services } = await openSettings();
  disk.externalFiles.set(PICKED_URI, Buffer.from('A shopping list'));
  services.sharing.pickFile.mockResolvedValue({ uri: PICKED_URI, name: 'list.zip' });
  await press('Restore from a backup');

  await press('Choose a backup');

  expect(await screen.findByText('That file isn’t a Pixdrobe backup.')).toBeOnTheScreen();
});

it('deletes nothing after a wrong password', async () => {
  const phone = await openSettings(createFullPhone());
  phone.services.functions.handle(deleteAccountCallable, () => ({}));
  phone.services.auth.reauthenticate.mockRejectedValue(new AppError('invalidCredentials', 'Test'));
  await press('Delete all data');
  await press('Delete my account');

  await enterText('Password', 'wrong-password');
  await press('Delete forever');

  expect(await screen.findByText('That’s not your password. Try again.')).toBeOnTheScreen();
  expect(phone.services.functions.listRequests(deleteAccountCallable)).toEqual([]);
});

it('deletes an Apple user’s account with a code for revoking the tokens', async () => {
  const phone = createFullPhone();
  phone.services.auth.hasProvider.mockReturnValue(true);
  phone.services.functions.handle(deleteAccountCallable, () => {
    phone.services.database.setDocument('users/mia', null);
    return {};
  });
  await openSettings(phone);
  await press('Delete all data');
  await press('Delete my account');

  await press('Delete forever');

  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
  expect(phone.services.functions.listRequests(deleteAccountCallable)).toEqual([
    { appleAuthorization: APPLE_CREDENTIAL.appleAuthorization },
  ]);
});

it('reports a rendering error, and restarts from the crash screen', async () => {
  const { services } = createTestPhone();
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
