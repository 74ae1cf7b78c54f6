import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { openMyPage, openSnapOfDay } from '../../tests/support/app/diarySteps';
import { pressControl } from '../../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

const videoSnap = {
  ...snap,
  mediaType: 'video',
  mediaPath: 'snaps/1.mp4',
  durationMs: 4000,
} as const;

it.each([
  ['Gallery day, open outfit', 'Gallery day', 'Back'],
  ['Yellow tee', 'Yellow tee', 'Back'],
  ['Add stickers', 'Sticker Editor', 'Close'],
])(
  'links from the snap’s %s to the screen "%s" and back',
  async (linkName, heading, closeButtonName) => {
    await openMyPage({
      items: [buildItem()],
      outfits: [buildOutfit()],
      snaps: [{ ...snap, outfitId: 'outfit-1', outfitName: 'Gallery day', itemIds: ['item-1'] }],
    });
    await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

    await pressControl(linkName);
    await screen.findByRole('heading', { name: heading });
    await pressControl(closeButtonName);

    expect(await screen.findByRole('button', { name: 'Add stickers' })).toBeOnTheScreen();
  },
);

it.each([
  ['Pause video', { isPlaying: false }],
  ['Turn sound on', { isMuted: false }],
])('passes "%s" to the video player', async (buttonName, expectedProps) => {
  await openMyPage({ snaps: [videoSnap] });
  await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

  await pressControl(buttonName);

  expect(screen.getByTestId('video-player').props).toMatchObject(expectedProps);
});

it('explains a damaged video', async () => {
  await openMyPage({ snaps: [videoSnap] });
  await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

  fireEvent(await screen.findByTestId('video-player'), 'error');

  expect(screen.getByText('We can’t open this video. It may be damaged.')).toBeOnTheScreen();
});

it('names a deleted outfit without linking to it', async () => {
  const wornOutfit = { outfitId: 'deleted', outfitName: 'Gallery day', itemIds: ['deleted'] };
  await openMyPage({ snaps: [{ ...snap, ...wornOutfit }] });

  await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

  expect(await screen.findByText('Gallery day')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /open outfit/ })).toBeNull();
});

it('deletes the snap and its files after a confirmation', async () => {
  const device = await openMyPage({ snaps: [snap] });
  await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

  await pressControl('Delete');
  await pressControl('Delete snap');

  await screen.findByRole('button', { name: 'Tuesday 27 April 2027, nothing logged' });
  await waitFor(() => expect(device.disk.files.size).toBe(0));
});

it('says who sees the caption', async () => {
  await openMyPage({ snaps: [{ ...snap, caption: 'Rainy day' }] });

  await openSnapOfDay('Tuesday 27 April 2027, 1 snap');

  expect(await screen.findByText('Only you can see this caption.')).toBeOnTheScreen();
});
