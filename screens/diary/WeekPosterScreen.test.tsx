import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItem, buildSnap } from '../../tests/support/app/builders';
import { openMyPage } from '../../tests/support/app/diarySteps';
import { pressControl } from '../../tests/support/app/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

/** Opens the poster with a tee worn on each of `dates`. */
async function openPoster(dates: string[]) {
  const snaps = dates.map((date) => buildSnap({ id: date, date, itemIds: ['tee'] }));
  const device = await openMyPage({ items: [buildItem({ id: 'tee' })], snaps });
  await pressControl('My week');
  fireEvent(await screen.findByTestId('fitted-area'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });
  return device;
}

it('shares a 9:16 picture without the hidden days', async () => {
  const { services } = await openPoster(['2027-04-26', '2027-04-27']);
  await pressControl('Days');
  await pressControl(/^Monday/, 'switch');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
  await screen.findByRole('img', { name: 'Poster of 1 look' });

  await pressControl('Share');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
  expect(services.imageProcessor.captureView.mock.calls[0][1]).toEqual({
    widthPx: 1080,
    heightPx: 1920,
    format: 'png',
  });
});

it('opens on the previous week while the current one has no look', async () => {
  await openPoster(['2027-04-25']);

  expect(screen.getByRole('heading', { name: '19–25 April' })).toBeOnTheScreen();
});

it('offers to log a day of an empty week', async () => {
  await openPoster(['2027-04-27']);

  await pressControl('Previous week');
  await pressControl('Log a day');

  expect(await screen.findByRole('heading', { name: 'Sunday 25 April' })).toBeOnTheScreen();
});
