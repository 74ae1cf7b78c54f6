import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../common/callables/aiJobs';
import {
  buildItem,
  buildOutfit,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../tests/support/app/builders';
import { createTestPhone, type TestPhoneOptions } from '../tests/support/app/createTestPhone';
import { addFakePhoto } from '../tests/support/app/fakeDevice';
import { launchApp, press, renderApp } from '../tests/support/app/renderApp';
import type { RecordedVideo } from '../types/media';

const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

async function launchSnapCamera(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await press('Snap', 'tab');
  return phone;
}

async function pressShutter(name = 'Take snap') {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function holdShutter() {
  fireEvent(await screen.findByRole('button', { name: 'Take snap', disabled: false }), 'longPress');
}

async function launchWithFilmServer() {
  const phone = await launchSnapCamera({ outfits: [buildOutfit()] });
  phone.services.functions.handle(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'film',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );
  return phone;
}

async function takeFilm() {
  await press('AI Film', 'radio');
  await press('Choose an outfit');
  await press('Gallery day', 'radio');
  await pressShutter('Take film, 10 tokens');
}

async function openFilmReview() {
  const phone = await launchWithFilmServer();
  await takeFilm();
  await screen.findByRole('heading', { name: 'Today’s film' });
  return phone;
}

function waitUntilSaved() {
  return screen.findByText('Saved to your diary');
}

describe('a Normal snap', () => {
  it('is saved privately with the chosen items, and archived items are not offered', async () => {
    const archivedItem = buildItem({ id: 'item-2', name: 'Old coat', isArchived: true });
    const phone = await launchSnapCamera({ items: [buildItem(), archivedItem] });
    await pressShutter();

    await press('Choose an outfit');
    await press('Yellow tee', 'checkbox');
    expect(screen.queryByRole('checkbox', { name: 'Old coat' })).toBeNull();
    await press('Done');
    await press('Save snap');

    await waitUntilSaved();
    expect(phone.listRecords('snaps')).toMatchObject([
      { visibility: 'private', itemIds: ['item-1'] },
    ]);
  });

  it('asks before it is discarded', async () => {
    await launchSnapCamera();
    await pressShutter();

    await press('Retake');
    await press('Discard');

    expect(await screen.findByRole('button', { name: 'Take snap' })).toBeOnTheScreen();
  });

  it('opens no review when the camera is closed during a recording', async () => {
    const phone = await launchSnapCamera();
    let endRecording!: (video: RecordedVideo) => void;
    phone.services.camera.handle.recordVideo.mockReturnValue(
      new Promise((resolve) => (endRecording = resolve)),
    );
    await holdShutter();

    await press('Close');
    await act(async () => endRecording({ ...addFakePhoto(phone.disk), durationMs: 3000 }));

    expect(screen.queryByRole('button', { name: 'Save snap' })).toBeNull();
  });
});

describe('permissions', () => {
  it('offers the gallery when the camera is denied', async () => {
    const phone = createTestPhone();
    phone.services.permissions.statuses.camera = 'denied';
    await launchApp(phone);
    await press('Snap', 'tab');
    await screen.findByRole('button', { name: 'Open Settings' });

    await press('Pick from photos');

    expect(await screen.findByRole('heading', { name: 'Today’s snap' })).toBeOnTheScreen();
  });

  it('mutes the camera when the microphone is denied', async () => {
    const phone = createTestPhone();
    phone.services.permissions.statuses.microphone = 'denied';
    await launchApp(phone);

    await press('Snap', 'tab');

    await screen.findByText('Tap for a photo, hold for a silent video');
    expect(await screen.findByTestId('camera-preview')).toHaveProp('isMuted', true);
  });
});

describe('a film', () => {
  it('is saved for friends with only its render', async () => {
    const phone = await openFilmReview();

    await press('Save snap');

    await waitUntilSaved();
    const [snap] = phone.listRecords('snaps');
    const mediaFiles = [...phone.disk.files].filter(([path]) => !path.includes('/outfits/'));
    expect(snap).toMatchObject({ mode: 'aiFilm', visibility: 'friends', outfitId: 'outfit-1' });
    expect(mediaFiles.map(([, bytes]) => Buffer.from(bytes).toString())).toEqual([
      'render',
      'render',
    ]);
  });

  it('survives a full disk and a restart, without a second job', async () => {
    const phone = await openFilmReview();
    phone.disk.isFull = true;
    await press('Save snap');
    await screen.findByText(DISK_FULL_MESSAGE);
    expect(phone.listRecords('snaps')).toEqual([]);

    screen.unmount();
    phone.disk.isFull = false;
    await launchApp(phone);
    await press('My Page', 'tab');
    await press('View');
    await press('Save snap');

    await waitUntilSaved();
    expect(phone.listRecords('snaps')).toHaveLength(1);
    expect(phone.services.functions.listRequests(startAiJobCallable)).toHaveLength(1);
  });

  it('is made from a reviewed photo, which is not saved beside it', async () => {
    const phone = await launchWithFilmServer();
    await pressShutter();
    await press('Choose an outfit');
    await press('Gallery day', 'radio');

    await press('Make an AI Film');
    await press('Make film, 10 tokens');
    await screen.findByRole('heading', { name: 'Today’s film' });
    await press('Save snap');

    await screen.findByRole('heading', { name: 'My Page' });
    expect(phone.listRecords('snaps')).toMatchObject([{ mode: 'aiFilm' }]);
  });

  it('is not started while the avatar cannot be read', async () => {
    const phone = createTestPhone({ outfits: [buildOutfit()] });
    const { keyValueStore } = phone.services;
    const { listKeys } = keyValueStore;
    keyValueStore.listKeys = (prefix) =>
      prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
    await launchApp(phone);
    await press('Snap', 'tab');

    await takeFilm();

    await screen.findByText('We couldn’t use this phone’s storage. Try again.');
    expect(phone.listRecords('aiJobs')).toEqual([]);
  });

  it('is deleted when the user confirms discarding it', async () => {
    const phone = await openFilmReview();

    await press('Back');
    await press('Discard film');

    await screen.findByRole('button', { name: 'Take film, 10 tokens' });
    expect(phone.listRecords('aiJobs')).toEqual([]);
  });

  it('stays stored when the user keeps it for later', async () => {
    const phone = await openFilmReview();

    await press('Back');
    await press('Keep it for later');

    await screen.findByRole('heading', { name: 'My Page' });
    await waitFor(() => expect(phone.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]));
  });
});
