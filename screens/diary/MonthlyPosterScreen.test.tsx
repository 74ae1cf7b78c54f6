import { screen } from '@testing-library/react-native';
import { buildSnap } from '../../tests/support/app/builders';
import { openMyPage } from '../../tests/support/app/diarySteps';
import { pressControl } from '../../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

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

it('counts a private photo only once the user adds it', async () => {
  await openMyPage({ snaps: [snap] });
  await pressControl('Make a poster');
  await screen.findByText('0 days');

  await pressControl(/^Add private snaps/, 'switch');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});
