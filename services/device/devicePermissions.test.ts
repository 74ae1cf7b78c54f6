import { requestPermissionsAsync } from 'expo-media-library';
import { devicePermissions } from './devicePermissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
    getMicrophonePermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
    requestMicrophonePermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  },
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

it('reads a status without prompting', async () => {
  expect(await devicePermissions.getStatus('camera')).toBe('undetermined');
});

it('reads an expired "Only this time" grant as requestable', async () => {
  expect(await devicePermissions.getStatus('microphone')).toBe('requestable');
});

it('requests the camera and the microphone separately', async () => {
  expect(await devicePermissions.requestPermission('camera')).toBe('granted');
  expect(await devicePermissions.requestPermission('microphone')).toBe('denied');
});

it('requests write-only access to the gallery', async () => {
  await devicePermissions.requestPermission('galleryWrite');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
