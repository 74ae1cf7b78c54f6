import { screen } from '@testing-library/react-native';
import { getAiRecipientCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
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

describe('the consent sheet', () => {
  async function openConsentSheet(getRecipientName: () => string | null) {
    const device = createTestDevice({ account: { aiConsentVersion: null } });
    device.services.functions.setHandler(getAiRecipientCallable, () => ({
      recipientName: getRecipientName(),
    }));
    await openSettings(device);
    await pressControl(/Allow AI features/, 'switch');
    return device;
  }

  it('says when no outside service receives photos', async () => {
    await openConsentSheet(() => null);

    expect(await screen.findByText(/No outside AI service receives them/)).toBeOnTheScreen();
  });

  it('stores the recipient that it named', async () => {
    const { services } = await openConsentSheet(() => 'Acme AI');
    await screen.findByText(/passes your photos to Acme AI/);

    await pressControl('Agree');

    expect(services.database.documents.get('users/mia')?.aiConsentRecipient).toBe('Acme AI');
  });

  it('takes no consent while the recipient is unknown', async () => {
    await openConsentSheet(() => {
      throw new AppError('serverUnreachable', 'Test outage');
    });

    await screen.findByText('We couldn’t check who reads your photos.');

    expect(screen.getByRole('button', { name: 'Agree' })).toBeDisabled();
  });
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
