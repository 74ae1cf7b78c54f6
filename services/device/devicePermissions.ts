import { PermissionStatus as ExpoStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../Permissions';
import { createReminderChannel } from './deviceReminders';

interface PermissionApi {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const IS_WRITE_ONLY = true;
/** Write-only access reads nothing, and Expo Go on Android rejects the default list. */
const READ_PERMISSIONS: MediaLibrary.GranularPermission[] = [];

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  galleryWrite: {
    get: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS),
    request: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    request: () => createReminderChannel().then(() => Notifications.requestPermissionsAsync()),
  },
};

function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === ExpoStatus.DENIED && canAskAgain ? 'requestable' : status;
}

export const devicePermissions: Permissions = {
  getStatus: async (name) => convertResponse(await PERMISSION_APIS[name].get()),
  requestPermission: async (name) => convertResponse(await PERMISSION_APIS[name].request()),
  openSettings: () => Linking.openSettings(),
};
