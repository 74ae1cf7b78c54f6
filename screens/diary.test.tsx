import { screen, waitFor } from '@testing-library/react-native';
import { buildSnap } from '../tests/support/app/builders';
import type { TestPhoneOptions } from '../tests/support/app/createTestPhone';
import { press, renderApp } from '../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

async function openMyPage(options: TestPhoneOptions) {
  const phone = await renderApp(options);
  await press('My Page', 'tab');
  return phone;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

describe('My Page', () => {
  it('saves a gallery photo on the missed day that was tapped', async () => {
    const phone = await openMyPage({ snaps: [snap] });

    await press('Monday 12 April 2027, add a snap');
    await press('Pick from photos');
    await press('Save snap');

    await screen.findByRole('button', { name: 'Monday 12 April 2027, 1 snap' });
    expect(phone.listRecords('snaps').map(({ date }) => date)).toContain('2027-04-12');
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
});

describe('Snap Detail', () => {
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
