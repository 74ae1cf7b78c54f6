import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import {
  createTestDevice,
  TEST_USER,
  type TestDeviceOptions,
} from '../../tests/support/app/createTestDevice';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

async function openMyPage(options: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('My Page', 'tab');
  return device;
}

/** Presses the link `name`, waits for the screen with `heading`, and closes that screen. */
async function visitLink(name: string | RegExp, heading: string, closeButtonName = 'Back') {
  await pressControl(name);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  await pressControl(closeButtonName);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

describe('My Page', () => {
  it('opens each linked screen', async () => {
    await openMyPage({ account: { planTier: 'pro', planRenewsAt: Date.UTC(2027, 4, 28) } });

    await visitLink('Plan', 'Plan and Tokens', 'Close');
    await visitLink(/^Permanent/, 'Plan and Tokens', 'Close');
    await visitLink('Friends', 'Friends');
    await visitLink('My QR code', 'Friends');
    await visitLink('Stats', 'Stats');
    await visitLink('Settings', 'Settings');
    await visitLink('Edit your avatar', 'Avatar Builder');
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

    await pressControl('Monday 12 April 2027, add a snap');
    await pressControl('Pick from photos');
    await pressControl('Save snap');

    await screen.findByRole('button', { name: 'Monday 12 April 2027, 1 snap' });
    expect(device.listRecords('snaps').map(({ date }) => date)).toContain('2027-04-12');
  });

  it('lists a day’s snaps, newest first', async () => {
    const snaps = [9, 18].map((hour) => ({
      ...snap,
      id: `snap-${hour}`,
      createdAt: new Date(2027, 3, 27, hour).getTime(),
    }));
    await openMyPage({ snaps });

    await pressControl('Tuesday 27 April 2027, 2 snaps');

    const [firstCard] = await screen.findAllByRole('button', { name: /, Photo, Private$/ });
    expect(firstCard).toHaveAccessibleName('18:00, Photo, Private');
  });

  it('shows a snap that is dated tomorrow, as after a flight west', async () => {
    await openMyPage({ snaps: [buildSnap({ date: '2027-04-29' })] });

    await pressControl('Thursday 29 April 2027, 1 snap');

    expect(await screen.findByRole('heading', { name: 'Thu 29 April' })).toBeOnTheScreen();
  });

  it('saves the month’s poster to the gallery', async () => {
    const { services } = await openMyPage({ snaps: [snap] });

    await pressControl('Make a poster');
    await pressControl('Save to Photos');

    await screen.findByText('Saved to your photos');
    const poster = await services.imageProcessor.captureView.mock.results[0].value;
    expect(services.gallery.saveImage).toHaveBeenCalledWith(poster.uri);
  });

  it('offers Settings when saving the poster is denied', async () => {
    const { services } = await openMyPage({ snaps: [snap] });
    await pressControl('Make a poster');
    services.permissions.statuses.galleryWrite = 'denied';

    await pressControl('Save to Photos');
    await pressControl('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(services.gallery.saveImage).not.toHaveBeenCalled();
  });
});

describe('Snap Detail', () => {
  const videoSnap = {
    ...snap,
    mediaType: 'video',
    mediaPath: 'snaps/1.mp4',
    durationMs: 4000,
  } as const;

  it('opens the outfit, an item and the sticker editor', async () => {
    await openMyPage({
      items: [buildItem()],
      outfits: [buildOutfit()],
      snaps: [{ ...snap, outfitId: 'outfit-1', outfitName: 'Gallery day', itemIds: ['item-1'] }],
    });
    await pressControl('Tuesday 27 April 2027, 1 snap');

    await visitLink('Gallery day, open outfit', 'Gallery day');
    await visitLink('Yellow tee', 'Yellow tee');
    await visitLink('Add stickers', 'Sticker Editor', 'Close');
  });

  it('pauses a video and turns its sound on', async () => {
    await openMyPage({ snaps: [videoSnap] });
    await pressControl('Tuesday 27 April 2027, 1 snap');

    await pressControl('Pause video');
    await pressControl('Turn sound on');

    expect(screen.getByTestId('video-player').props).toMatchObject({
      isPlaying: false,
      isMuted: false,
    });
  });

  it('explains a damaged video', async () => {
    await openMyPage({ snaps: [videoSnap] });
    await pressControl('Tuesday 27 April 2027, 1 snap');

    fireEvent(await screen.findByTestId('video-player'), 'error');

    expect(screen.getByText('We can’t open this video. It may be damaged.')).toBeOnTheScreen();
  });

  it('names a deleted outfit without linking to it', async () => {
    const wornOutfit = { outfitId: 'deleted', outfitName: 'Gallery day', itemIds: ['deleted'] };
    await openMyPage({ snaps: [{ ...snap, ...wornOutfit }] });

    await pressControl('Tuesday 27 April 2027, 1 snap');

    expect(await screen.findByText('Gallery day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /open outfit/ })).toBeNull();
  });

  it('deletes the snap and its files after a confirmation', async () => {
    const device = await openMyPage({ snaps: [snap] });
    await pressControl('Tuesday 27 April 2027, 1 snap');

    await pressControl('Delete');
    await pressControl('Delete snap');

    await screen.findByRole('heading', { name: 'Start your outfit diary' });
    await waitFor(() => expect(device.disk.files.size).toBe(0));
  });
});
