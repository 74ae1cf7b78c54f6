import { screen } from '@testing-library/react-native';
import { setSnapVisibility } from '../../stores/social/visibilityChanges';
import { openSettings } from '../../tests/support/app/accountSteps';
import { buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

it('withdraws AI consent', async () => {
  const { services } = await openSettings();

  await pressControl(/Allow AI features/, 'switch');

  expect(services.database.documents.get('users/mia')?.aiConsentVersion).toBeNull();
});

it('asks for AI consent when it is switched on', async () => {
  await openSettings(createTestDevice({ account: { aiConsentVersion: null } }));

  await pressControl(/Allow AI features/, 'switch');

  expect(await screen.findByRole('heading', { name: 'OK to use AI?' })).toBeOnTheScreen();
});

it('copies the invite code', async () => {
  const { sharing } = (await openSettings()).services;

  await pressControl('Copy invite code');

  expect(sharing.copyText).toHaveBeenCalledWith('K7PX4M');
});

it('shares the invite code', async () => {
  const { sharing } = (await openSettings()).services;

  await pressControl('Share invite code');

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
