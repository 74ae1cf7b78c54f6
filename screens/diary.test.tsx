import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUserKeyPrefix } from '../services/storage/RecordRepository';
import { buildItem, buildOutfit, buildSnap } from '../tests/support/app/builders';
import {
  createTestPhone,
  TEST_USER,
  type TestPhoneOptions,
} from '../tests/support/app/createTestPhone';
import { serveVisibility } from '../tests/support/app/fakeSocialServer';
import { launchApp, press, renderApp } from '../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

async function openMyPage(options: TestPhoneOptions) {
  const phone = await renderApp(options);
  await press('My Page', 'tab');
  return phone;
}

/** Presses the link `name`, waits for the screen with `heading`, and closes that screen. */
async function visitLink(name: string | RegExp, heading: string, closeButtonName = 'Back') {
  await press(name);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  await press(closeButtonName);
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
    const phone = createTestPhone({ snaps: [snap] });
    phone.disk.isUnreadable = true;
    await launchApp(phone);
    await press('My Page', 'tab');
    await screen.findByText('We couldn’t open your diary');
    phone.disk.isUnreadable = false;

    await press('Try again');

    expect(await screen.findByRole('button', { name: /, 1 snap$/ })).toBeOnTheScreen();
  });

  it('mentions an unreadable snap', async () => {
    const phone = createTestPhone();
    phone.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}snaps/corrupt`, '{');
    await launchApp(phone);

    await press('My Page', 'tab');

    expect(await screen.findByText('1 snap can’t be read.')).toBeOnTheScreen();
  });

  it('does not call a snap private until the server has withdrawn it', async () => {
    const phone = createTestPhone({
      snaps: [{ ...snap, visibility: 'friends', remoteKey: 'key' }],
    });
    serveVisibility(phone).setSnap(snap.id);
    await launchApp(phone);
    await press('My Page', 'tab');
    await press('List', 'radio');
    await press(/^Yesterday, Photo, Friends/);
    act(() => phone.services.connectivity.setOnline(false));

    await press('Private', 'radio');
    await press('Make private');
    await screen.findByText(/You’re offline.*Friends can still see/);
    await press('Back');

    expect(
      await screen.findByRole('button', { name: 'Yesterday, Photo, Still visible' }),
    ).toBeOnTheScreen();
  });

  it('saves a gallery photo on the missed day that was tapped', async () => {
    const phone = await openMyPage({ snaps: [snap] });

    await press('Monday 12 April 2027, add a snap');
    await press('Pick from photos');
    await press('Save snap');

    await screen.findByRole('button', { name: 'Monday 12 April 2027, 1 snap' });
    expect(phone.listRecords('snaps').map(({ date }) => date)).toContain('2027-04-12');
  });

  it('lists a day’s snaps, newest first', async () => {
    const snaps = [9, 18].map((hour) => ({
      ...snap,
      id: `snap-${hour}`,
      createdAt: new Date(2027, 3, 27, hour).getTime(),
    }));
    await openMyPage({ snaps });

    await press('Tuesday 27 April 2027, 2 snaps');

    const [firstCard] = await screen.findAllByRole('button', { name: /, Photo, Private$/ });
    expect(firstCard).toHaveAccessibleName('18:00, Photo, Private');
  });

  it('shows a snap that is dated tomorrow, as after a flight west', async () => {
    await openMyPage({ snaps: [buildSnap({ date: '2027-04-29' })] });

    await press('Thursday 29 April 2027, 1 snap');

    expect(await screen.findByRole('heading', { name: 'Thu 29 April' })).toBeOnTheScreen();
  });

  it('saves the month’s poster to the gallery', async () => {
    const { services } = await openMyPage({ snaps: [snap] });

    await press('Make a poster');
    await press('Save to Photos');

    await screen.findByText('Saved to your photos');
    const poster = await services.imageProcessor.captureView.mock.results[0].value;
    expect(services.gallery.saveImage).toHaveBeenCalledWith(poster.uri);
  });

  it('offers Settings when saving the poster is denied', async () => {
    const { services } = await openMyPage({ snaps: [snap] });
    await press('Make a poster');
    services.permissions.statuses.galleryWrite = 'denied';

    await press('Save to Photos');
    await press('Open Settings');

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
    await press('Tuesday 27 April 2027, 1 snap');

    await visitLink('Gallery day, open outfit', 'Gallery day');
    await visitLink('Yellow tee', 'Yellow tee');
    await visitLink('Add stickers', 'Sticker Editor', 'Close');
  });

  it('pauses a video and turns its sound on', async () => {
    await openMyPage({ snaps: [videoSnap] });
    await press('Tuesday 27 April 2027, 1 snap');

    await press('Pause video');
    await press('Turn sound on');

    expect(screen.getByTestId('video-player').props).toMatchObject({
      isPlaying: false,
      isMuted: false,
    });
  });

  it('explains a damaged video', async () => {
    await openMyPage({ snaps: [videoSnap] });
    await press('Tuesday 27 April 2027, 1 snap');

    fireEvent(await screen.findByTestId('video-player'), 'error');

    expect(screen.getByText('We can’t open this video. It may be damaged.')).toBeOnTheScreen();
  });

  it('names a deleted outfit without linking to it', async () => {
    const wornOutfit = { outfitId: 'deleted', outfitName: 'Gallery day', itemIds: ['deleted'] };
    await openMyPage({ snaps: [{ ...snap, ...wornOutfit }] });

    await press('Tuesday 27 April 2027, 1 snap');

    expect(await screen.findByText('Gallery day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /open outfit/ })).toBeNull();
  });

  it('deletes the snap and its files after a confirmation', async () => {
    const phone = await openMyPage({ snaps: [snap] });
    await press('Tuesday 27 April 2027, 1 snap');

    await press('Delete');
    await press('Delete snap');

    await screen.findByRole('heading', { name: 'Start your outfit diary' });
    await waitFor(() => expect(phone.disk.files.size).toBe(0));
  });
});
