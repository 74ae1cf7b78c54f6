import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { launchWithFilmServer, takeFilm, waitUntilSaved } from '../../tests/support/app/diarySteps';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

async function openFilmReview() {
  const device = await launchWithFilmServer();
  await takeFilm();
  await screen.findByRole('heading', { name: 'Today’s film' });
  return device;
}

describe('a film', () => {
  it('starts on Friends', async () => {
    await openFilmReview();

    expect(screen.getByRole('radio', { name: 'Friends' })).toBeChecked();
  });

  it('is saved for friends with only its render', async () => {
    const device = await openFilmReview();

    await pressControl('Save snap');

    await waitUntilSaved();
    const [snap] = device.listRecords('snaps');
    const mediaFiles = [...device.disk.files].filter(([path]) => !path.includes('/outfits/'));
    expect(snap).toMatchObject({ mode: 'aiFilm', visibility: 'friends', outfitId: 'outfit-1' });
    expect(mediaFiles.map(([, bytes]) => Buffer.from(bytes).toString())).toEqual([
      'render',
      'render',
    ]);
  });

  it('survives a full disk and a restart, without a second job', async () => {
    const device = await openFilmReview();
    device.disk.isFull = true;
    await pressControl('Save snap');
    await screen.findByText(DISK_FULL_MESSAGE);
    expect(device.listRecords('snaps')).toEqual([]);

    screen.unmount();
    device.disk.isFull = false;
    await launchApp(device);
    await pressControl('My Page', 'tab');
    await pressControl('View');
    await pressControl('Save snap');

    await waitUntilSaved();
    expect(device.listRecords('snaps')).toHaveLength(1);
    expect(device.services.functions.listRequests(startAiJobCallable)).toHaveLength(1);
  });

  it('is deleted when the user confirms discarding it', async () => {
    const device = await openFilmReview();

    await pressControl('Back');
    await pressControl('Discard film');

    await screen.findByRole('button', { name: 'Take film, 10 tokens' });
    expect(device.listRecords('aiJobs')).toEqual([]);
  });

  it('stays stored when the user keeps it for later', async () => {
    const device = await openFilmReview();

    await pressControl('Back');
    await pressControl('Keep it for later');

    await screen.findByRole('heading', { name: 'My Page' });
    await waitFor(() => expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]));
  });
});
