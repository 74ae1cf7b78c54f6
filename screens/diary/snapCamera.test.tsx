import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import {
  buildItem,
  buildOutfit,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { createTestDevice, type TestDeviceOptions } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';
import type { RecordedVideo } from '../../types/media';

const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

async function launchSnapCamera(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('Snap', 'tab');
  return device;
}

async function pressShutter(name = 'Take snap') {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function holdShutter() {
  fireEvent(await screen.findByRole('button', { name: 'Take snap', disabled: false }), 'longPress');
}

async function launchWithFilmServer() {
  const device = await launchSnapCamera({ outfits: [buildOutfit()] });
  device.services.functions.handle(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'film',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );
  return device;
}

async function takeFilm() {
  await pressControl('AI Film', 'radio');
  await pressControl('Choose an outfit');
  await pressControl('Gallery day', 'radio');
  await pressShutter('Take film, 10 tokens');
}

async function openFilmReview() {
  const device = await launchWithFilmServer();
  await takeFilm();
  await screen.findByRole('heading', { name: 'Today’s film' });
  return device;
}

function waitUntilSaved() {
  return screen.findByText('Saved to your diary');
}

describe('a Normal snap', () => {
  it('is saved privately with the chosen items, and archived items are not offered', async () => {
    const archivedItem = buildItem({ id: 'item-2', name: 'Old coat', isArchived: true });
    const device = await launchSnapCamera({ items: [buildItem(), archivedItem] });
    await pressShutter();

    await pressControl('Choose an outfit');
    await pressControl('Yellow tee', 'checkbox');
    expect(screen.queryByRole('checkbox', { name: 'Old coat' })).toBeNull();
    await pressControl('Done');
    await pressControl('Save snap');

    await waitUntilSaved();
    expect(device.listRecords('snaps')).toMatchObject([
      { visibility: 'private', itemIds: ['item-1'] },
    ]);
  });

  it('asks before it is discarded', async () => {
    await launchSnapCamera();
    await pressShutter();

    await pressControl('Retake');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Take snap' })).toBeOnTheScreen();
  });

  it('opens no review when the camera is closed during a recording', async () => {
    const device = await launchSnapCamera();
    let endRecording!: (video: RecordedVideo) => void;
    device.services.camera.handle.recordVideo.mockReturnValue(
      new Promise((resolve) => (endRecording = resolve)),
    );
    await holdShutter();

    await pressControl('Close');
    await act(async () => endRecording({ ...addFakePhoto(device.disk), durationMs: 3000 }));

    expect(screen.queryByRole('button', { name: 'Save snap' })).toBeNull();
  });
});

describe('permissions', () => {
  it('offers the gallery when the camera is denied', async () => {
    const device = createTestDevice();
    device.services.permissions.statuses.camera = 'denied';
    await launchApp(device);
    await pressControl('Snap', 'tab');
    await screen.findByRole('button', { name: 'Open Settings' });

    await pressControl('Pick from photos');

    expect(await screen.findByRole('heading', { name: 'Today’s snap' })).toBeOnTheScreen();
  });

  it('mutes the camera when the microphone is denied', async () => {
    const device = createTestDevice();
    device.services.permissions.statuses.microphone = 'denied';
    await launchApp(device);

    await pressControl('Snap', 'tab');

    await screen.findByText('Tap for a photo, hold for a silent video');
    expect(await screen.findByTestId('camera-preview')).toHaveProp('isMuted', true);
  });
});

describe('a film', () => {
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

  it('is made from a reviewed photo, which is not saved beside it', async () => {
    const device = await launchWithFilmServer();
    await pressShutter();
    await pressControl('Choose an outfit');
    await pressControl('Gallery day', 'radio');

    await pressControl('Make an AI Film');
    await pressControl('Make film, 10 tokens');
    await screen.findByRole('heading', { name: 'Today’s film' });
    await pressControl('Save snap');

    await screen.findByRole('heading', { name: 'My Page' });
    expect(device.listRecords('snaps')).toMatchObject([{ mode: 'aiFilm' }]);
  });

  it('is not started while the avatar cannot be read', async () => {
    const device = createTestDevice({ outfits: [buildOutfit()] });
    const { keyValueStore } = device.services;
    const { listKeys } = keyValueStore;
    keyValueStore.listKeys = (prefix) =>
      prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
    await launchApp(device);
    await pressControl('Snap', 'tab');

    await takeFilm();

    await screen.findByText('We couldn’t use this phone’s storage. Try again.');
    expect(device.listRecords('aiJobs')).toEqual([]);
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
