import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildItem, buildOutfit } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { openSnapCamera, launchSnapCamera, takeFilm } from '../../tests/support/app/diarySteps';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

async function holdShutter() {
  fireEvent(await screen.findByRole('button', { name: 'Take snap', disabled: false }), 'longPress');
}

describe('a recording', () => {
  async function startRecording() {
    const device = await launchSnapCamera();
    const { recordVideo, stopRecording } = device.services.camera.handle;
    recordVideo.mockImplementation(({ onStart }) => {
      onStart();
      return new Promise((resolve) =>
        stopRecording.mockImplementation(() =>
          resolve({ ...addFakePhoto(device.disk), durationMs: 3000 }),
        ),
      );
    });
    await holdShutter();
    await screen.findByText('Let go to stop');
  }

  it('goes to its review when the camera is closed', async () => {
    await startRecording();

    await pressControl('Close');

    expect(await screen.findByRole('button', { name: 'Save snap' })).toBeOnTheScreen();
  });

  it('goes to its review when a call sends the app to the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener);
    addListener.mockClear();
    await startRecording();

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(await screen.findByRole('button', { name: 'Save snap' })).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('offers the gallery when the camera is denied', async () => {
    const device = createTestDevice();
    device.services.permissions.statuses.camera = 'denied';
    await launchApp(device);
    await openSnapCamera();
    await screen.findByRole('button', { name: 'Open Settings' });

    await pressControl('Pick from photos');

    expect(await screen.findByRole('heading', { name: 'Today’s snap' })).toBeOnTheScreen();
  });

  it('mutes the camera when the microphone is denied', async () => {
    const device = createTestDevice();
    device.services.permissions.statuses.microphone = 'denied';
    await launchApp(device);

    await openSnapCamera();

    await screen.findByText('Tap for a photo, hold for a silent video');
    expect(await screen.findByTestId('camera-preview')).toHaveProp('isMuted', true);
  });
});

describe('a film', () => {
  it('can be dressed on the spot', async () => {
    await launchSnapCamera({ items: [buildItem()] });
    await pressControl('AI Film', 'radio');
    await pressControl(/outfit/i);
    await pressControl('Dress on the spot');

    await pressControl('Yellow tee', 'radio');

    expect(screen.getByLabelText('Sketch of your avatar in Yellow tee')).toBeOnTheScreen();
  });

  it('is not started while the avatar cannot be read', async () => {
    const device = createTestDevice({ outfits: [buildOutfit()] });
    const { keyValueStore } = device.services;
    const { listKeys } = keyValueStore;
    keyValueStore.listKeys = (prefix) =>
      prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
    await launchApp(device);
    await openSnapCamera();

    await takeFilm();

    await screen.findByText('We couldn’t use this phone’s storage. Try again.');
    expect(device.listRecords('aiJobs')).toEqual([]);
  });
});

describe('the microphone', () => {
  async function launchWithMicrophone(status: 'requestable' | 'denied') {
    const device = createTestDevice();
    device.services.permissions.statuses.microphone = status;
    await launchApp(device);
    await openSnapCamera();
    await screen.findByText('Tap for a photo, hold for a silent video');
    return device.services.permissions;
  }

  it('is requested again after a grant for one time', async () => {
    const { requestPermission } = await launchWithMicrophone('requestable');

    await waitFor(() => expect(requestPermission.mock.calls).toEqual([['microphone']]));
  });

  it('links to Settings when it is blocked', async () => {
    const { openSettings } = await launchWithMicrophone('denied');

    await pressControl('Turn on sound in Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
