import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { AppError } from '../common/errors';
import { Button } from '../components/Button';
import { SheetHost } from '../components/SheetHost';
import { usePhotoSource, type PhotoGuide } from '../hooks/usePhotoSource';
import { ServicesContext } from '../hooks/useServices';
import { SessionContext } from '../hooks/useSession';
import { ToastContext } from '../hooks/useToast';
import type { PermissionStatus } from '../services/Permissions';
import { createTestDevice } from '../tests/support/app/createTestDevice';
import { pressControl } from '../tests/support/app/renderApp';
import type { RootStackParams } from '../types/navigation';
import { PhotoCameraScreen } from './PhotoCameraScreen';

const Stack = createNativeStackNavigator<RootStackParams>();
const anyPhoto = expect.objectContaining({ mimeType: 'image/jpeg' });
const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(appState: AppStateStatus) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function renderPhotoCamera({
  guide = 'garments' as PhotoGuide,
  maxPhotoCount = 1,
  permission = 'granted' as PermissionStatus,
} = {}) {
  const { services, startSession } = createTestDevice();
  const { statuses, requestPermission } = services.permissions;
  statuses.camera = permission;
  if (permission === 'undetermined') requestPermission.mockResolvedValue('granted');
  const navigationRef = createNavigationContainerRef();
  const onPhotos = jest.fn();
  const showToast = jest.fn();

  function CallerScreen() {
    const { takePhotos } = usePhotoSource();
    return <Button label="Open" onPress={() => takePhotos(guide, maxPhotoCount).then(onPhotos)} />;
  }
  render(
    <ServicesContext value={services}>
      <SessionContext value={startSession()}>
        <ToastContext value={showToast}>
          <SheetHost>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={CallerScreen} />
                <Stack.Screen name="PhotoCamera" component={PhotoCameraScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </SheetHost>
        </ToastContext>
      </SessionContext>
    </ServicesContext>,
  );
  await pressControl('Open');

  async function waitForPhotos() {
    await waitFor(() => expect(onPhotos).toHaveBeenCalledTimes(1));
    return onPhotos.mock.calls[0][0];
  }
  const goBack = () => act(async () => navigationRef.goBack());
  return { services, showToast, waitForPhotos, goBack };
}

async function takePhoto() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressControl('Take photo');
}

describe('one photo', () => {
  it('closes and returns the photo', async () => {
    const { waitForPhotos } = await renderPhotoCamera();

    await takePhoto();

    expect(await waitForPhotos()).toEqual([anyPhoto]);
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('returns no photo after the system back action', async () => {
    const { waitForPhotos, goBack } = await renderPhotoCamera();

    await goBack();

    expect(await waitForPhotos()).toEqual([]);
  });

  it('starts with the front camera for a face', async () => {
    await renderPhotoCamera({ guide: 'face' });

    expect(await screen.findByTestId('camera-preview')).toHaveProp('facing', 'front');
  });

  it('passes the flash and flip controls to the preview', async () => {
    await renderPhotoCamera();

    await pressControl('Turn flash on');
    await pressControl('Switch to front camera');

    expect(screen.getByTestId('camera-preview').props).toMatchObject({
      isFlashOn: true,
      facing: 'front',
    });
  });

  it('explains a failed photo and keeps the shutter usable', async () => {
    const { services, showToast, waitForPhotos } = await renderPhotoCamera();
    services.camera.handle.takePhoto.mockRejectedValueOnce(new AppError('cameraFailed', 'busy'));

    await takePhoto();
    await takePhoto();

    expect(showToast.mock.calls).toEqual([
      [{ message: 'The camera didn’t respond. Try again.', tone: 'error' }],
    ]);
    expect(await waitForPhotos()).toEqual([anyPhoto]);
  });
});

describe('several photos', () => {
  it('counts the photos and returns them on Done', async () => {
    const { waitForPhotos } = await renderPhotoCamera({ maxPhotoCount: 5 });

    await takePhoto();
    await takePhoto();
    expect(await screen.findByText('2 of 5 photos')).toBeOnTheScreen();
    await pressControl('Done');

    expect(await waitForPhotos()).toEqual([anyPhoto, anyPhoto]);
  });

  it('closes when maxPhotoCount is reached', async () => {
    const { waitForPhotos } = await renderPhotoCamera({ maxPhotoCount: 2 });

    await takePhoto();
    await takePhoto();

    expect(await waitForPhotos()).toHaveLength(2);
  });

  it('removes the last photo', async () => {
    await renderPhotoCamera({ maxPhotoCount: 5 });
    await takePhoto();

    await pressControl('Remove last photo');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('adds gallery photos up to the remaining count', async () => {
    const { services, waitForPhotos } = await renderPhotoCamera({ maxPhotoCount: 5 });
    await takePhoto();

    await pressControl('Pick from photos');

    expect(await waitForPhotos()).toHaveLength(2);
    expect(services.gallery.pickPhotos).toHaveBeenCalledWith(4);
  });

  it('asks before it discards taken photos', async () => {
    const { waitForPhotos } = await renderPhotoCamera({ maxPhotoCount: 5 });
    await takePhoto();

    await pressControl('Close');
    expect(await screen.findByText('Discard 1 photo?')).toBeOnTheScreen();
    await pressControl('Discard');

    expect(await waitForPhotos()).toEqual([]);
  });
});

describe('camera availability', () => {
  it('shows the preview once the first permission request is granted', async () => {
    await renderPhotoCamera({ permission: 'undetermined' });

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('offers the gallery while the permission is denied', async () => {
    const { waitForPhotos } = await renderPhotoCamera({ permission: 'denied' });
    await screen.findByText('The camera is off');

    await pressControl('Pick from photos');

    expect(await waitForPhotos()).toEqual([anyPhoto]);
  });

  it('shows the preview after the permission was granted in Settings', async () => {
    const { services } = await renderPhotoCamera({ permission: 'denied' });

    await pressControl('Open Settings');
    await setAppState('background');
    services.permissions.statuses.camera = 'granted';
    await setAppState('active');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('unmounts the preview in the background', async () => {
    await renderPhotoCamera();
    await screen.findByTestId('camera-preview');

    await setAppState('background');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('restarts a camera that failed', async () => {
    await renderPhotoCamera();
    fireEvent(await screen.findByTestId('camera-preview'), 'error');
    await screen.findByText('The camera didn’t start');

    await pressControl('Try again');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

it('asks again for a permission that the system has not blocked', async () => {
  const { services } = await renderPhotoCamera({ permission: 'requestable' });
  await screen.findByText('The camera is off');
  services.permissions.requestPermission.mockResolvedValue('granted');

  await pressControl('Allow camera');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});
