import { requestPermissionsAsync } from 'expo-media-library';
import { devicePermissions } from './devicePermissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
    requestMicrophonePermissionsAsync: async () => ({ status: 'denied' }),
  },
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

it('reads a status without prompting', async () => {
  expect(await devicePermissions.getStatus('camera')).toBe('undetermined');
});

it('requests the camera and the microphone separately', async () => {
  expect(await devicePermissions.requestPermission('camera')).toBe('granted');
  expect(await devicePermissions.requestPermission('microphone')).toBe('denied');
});

it('requests write-only access to the gallery', async () => {
  await devicePermissions.requestPermission('galleryWrite');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
