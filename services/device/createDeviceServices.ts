import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../Services';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { deviceFileStore } from './deviceFileStore';
import { deviceGallery } from './deviceGallery';
import { deviceHaptics } from './deviceHaptics';
import { deviceImageProcessor } from './deviceImageProcessor';
import { deviceKeyValueStore } from './deviceKeyValueStore';
import { devicePermissions } from './devicePermissions';
import { deviceRegion } from './deviceRegion';
import { deviceReminders } from './deviceReminders';
import { deviceSharing } from './deviceSharing';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { createVideoThumbnail } from './createVideoThumbnail';

export function createDeviceServices(): DeviceServices {
  return {
    camera: { Preview: DeviceCameraPreview },
    connectivity: createDeviceConnectivity(),
    fileStore: deviceFileStore,
    gallery: deviceGallery,
    haptics: deviceHaptics,
    imageProcessor: deviceImageProcessor,
    keyValueStore: deviceKeyValueStore,
    permissions: devicePermissions,
    region: deviceRegion,
    reminders: deviceReminders,
    sharing: deviceSharing,
    video: { Player: DeviceVideoPlayer, createThumbnail: createVideoThumbnail },
    createId: randomUUID,
  };
}
