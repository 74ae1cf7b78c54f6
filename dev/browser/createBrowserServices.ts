import { randomUUID } from 'expo-crypto';
import { deviceHaptics } from '../../services/device/deviceHaptics';
import { deviceRegion } from '../../services/device/deviceRegion';
import type { DeviceServices } from '../../services/Services';
import { browserGallery } from './browserGallery';
import { browserImageProcessor } from './browserImageProcessor';
import { browserKeyValueStore } from './browserKeyValueStore';
import { browserReminders } from './browserReminders';
import { browserSharing } from './browserSharing';
import { browserVideo } from './browserVideo';
import { createBrowserFileStore } from './createBrowserFileStore';
import { FakeCameraPreview } from './FakeCameraPreview';
import { preloadSamplePhotos } from './samplePhotos';

type BrowserServices = Omit<DeviceServices, 'connectivity' | 'permissions'>;

export async function createBrowserServices(): Promise<BrowserServices> {
  const [fileStore] = await Promise.all([createBrowserFileStore(), preloadSamplePhotos()]);
  return {
    camera: { Preview: FakeCameraPreview },
    fileStore,
    gallery: browserGallery,
    haptics: deviceHaptics,
    imageProcessor: browserImageProcessor,
    keyValueStore: browserKeyValueStore,
    region: deviceRegion,
    reminders: browserReminders,
    sharing: browserSharing,
    video: browserVideo,
    createId: randomUUID,
  };
}
