import { act, screen } from '@testing-library/react-native';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, TEST_USER } from '../../tests/support/app/createTestDevice';
import { openMyPage, openSnapOfDay } from '../../tests/support/app/diarySteps';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

it.each([
  ['Plan and Tokens: 0 plan, 100 permanent', 'Plan and Tokens', 'Close'],
  ['Friends', 'Friends', 'Back'],
  ['Trips', 'Trips', 'Back'],
  ['Stats', 'Stats', 'Back'],
  ['Settings', 'Settings', 'Back'],
  ['Edit your avatar', 'Avatar Builder', 'Back'],
])('links from %s to the screen "%s" and back', async (linkName, heading, closeButtonName) => {
  await openMyPage({ account: { planTier: 'pro', planRenewsAt: Date.UTC(2027, 4, 28) } });

  await pressControl(linkName);
  await screen.findByRole('heading', { name: heading });
  await pressControl(closeButtonName);

  expect(await screen.findByRole('heading', { name: 'My Page' })).toBeOnTheScreen();
});

it('shows a failed read as an error, and recovers on a retry', async () => {
  const device = createTestDevice({ snaps: [snap] });
  device.disk.isUnreadable = true;
  await launchApp(device);
  await pressControl('My Page', 'tab');
  await screen.findByText('We couldn’t open your diary');
  device.disk.isUnreadable = false;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /, 1 snap$/ })).toBeOnTheScreen();
});

it('counts today’s snap that names no outfit', async () => {
  await openMyPage({ snaps: [buildSnap({ date: '2027-04-28' })] });

  expect(await screen.findByText(/Snapped today/)).toBeOnTheScreen();
});

it('mentions an unreadable snap', async () => {
  const device = createTestDevice();
  device.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}snaps/corrupt`, '{');
  await launchApp(device);

  await pressControl('My Page', 'tab');

  expect(await screen.findByText('1 snap can’t be read.')).toBeOnTheScreen();
});

it('does not call a snap private until the server has withdrawn it', async () => {
  const device = createTestDevice({
    snaps: [{ ...snap, visibility: 'friends', remoteKey: 'key' }],
  });
  serveVisibility(device).setSnap(snap.id);
  await launchApp(device);
  await pressControl('My Page', 'tab');
  await pressControl('List', 'radio');
  await pressControl(/^Yesterday, Photo, Friends/);
  act(() => device.services.connectivity.setOnline(false));

  await pressControl('Private', 'radio');
  await pressControl('Make private');
  await screen.findByText(/You’re offline.*Friends can still see/);
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'Yesterday, Photo, Still visible' }),
  ).toBeOnTheScreen();
});

it('saves a gallery photo on the missed day that was tapped', async () => {
  const device = await openMyPage({ snaps: [snap] });

  await pressControl('Monday 12 April 2027, nothing logged');
  await pressControl('Add photo');
  await pressControl('Pick from photos');
  await pressControl('Save snap');

  await screen.findByRole('button', { name: 'Monday 12 April 2027, 1 snap' });
  expect(device.listRecords('snaps').map(({ date }) => date)).toContain('2027-04-12');
});

it('shows a snap that is dated tomorrow, as after a flight west', async () => {
  await openMyPage({ snaps: [buildSnap({ date: '2027-04-29' })] });

  await openSnapOfDay('Thursday 29 April 2027, 1 snap');

  expect(await screen.findByRole('heading', { name: 'Thu 29 April' })).toBeOnTheScreen();
});

it('lists a snap under the current name of its outfit', async () => {
  await openMyPage({
    outfits: [buildOutfit({ name: 'Museum day' })],
    snaps: [{ ...snap, outfitId: 'outfit-1', outfitName: 'Gallery day' }],
  });

  await pressControl('List', 'radio');

  expect(await screen.findByText('Museum day')).toBeOnTheScreen();
});
