import { PermissionStatus as ExpoStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../Permissions';
import { createReminderChannel } from './deviceReminders';

interface PermissionApi {
  getPermission: () => Promise<PermissionResponse>;
  requestPermission: () => Promise<PermissionResponse>;
}

const IS_WRITE_ONLY = true;
/** Write-only access reads nothing, and Expo Go on Android rejects the default list. */
const READ_PERMISSIONS: MediaLibrary.GranularPermission[] = [];

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: {
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    getPermission: Camera.getMicrophonePermissionsAsync,
    requestPermission: Camera.requestMicrophonePermissionsAsync,
  },
  galleryWrite: {
    getPermission: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS),
    requestPermission: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS),
  },
  notifications: {
    getPermission: () => Notifications.getPermissionsAsync(),
    requestPermission: () =>
      createReminderChannel().then(() => Notifications.requestPermissionsAsync()),
  },
};

function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === ExpoStatus.DENIED && canAskAgain ? 'requestable' : status;
}

export const devicePermissions: Permissions = {
  getStatus: async (name) => convertResponse(await PERMISSION_APIS[name].getPermission()),
  requestPermission: async (name) =>
    convertResponse(await PERMISSION_APIS[name].requestPermission()),
  openSettings: () => Linking.openSettings(),
};
