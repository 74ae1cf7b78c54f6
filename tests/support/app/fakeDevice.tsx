import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraHandle, CameraPreviewProps } from '../../../services/Camera';
import type { ImageProcessor } from '../../../services/ImageProcessor';
import type { PermissionName, PermissionStatus } from '../../../services/Permissions';
import type { RegionSettings } from '../../../services/Region';
import type { Reminder } from '../../../services/Reminders';
import type { DeviceServices } from '../../../services/Services';
import type { PickedFile } from '../../../services/Sharing';
import type { VideoPlayerProps } from '../../../services/Video';
import type { Photo } from '../../../types/media';
import { createFakeFileStore, createFakeKeyValueStore, type FakeDisk } from './fakeStorage';

/** Puts a file with `content` outside the document directory, as a camera or gallery would. */
export function addFakePhoto(disk: FakeDisk, content: string | Uint8Array = 'photo'): Photo {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  disk.externalFiles.set(uri, new Uint8Array(Buffer.from(content)));
  return { uri, width: 1200, height: 1600, mimeType: 'image/jpeg' };
}

function createFakeConnectivity() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      for (const listener of [...listeners]) listener();
    },
  };
}

/** The preview has the test ID 'camera-preview'; fire its 'qrCode' or 'error' event to simulate one. */
function createFakeCamera(disk: FakeDisk) {
  const handle = {
    takePhoto: jest.fn(async () => addFakePhoto(disk)),
    recordVideo: jest.fn<
      ReturnType<CameraHandle['recordVideo']>,
      Parameters<CameraHandle['recordVideo']>
    >(async () => null),
    stopRecording: jest.fn(),
  };
  function Preview({ ref, onReady, ...props }: CameraPreviewProps) {
    useImperativeHandle(ref, () => handle);
    useEffect(() => onReady?.(), [onReady]);
    return <View testID="camera-preview" {...props} />;
  }
  return { Preview, handle };
}

function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    galleryWrite: 'granted',
    notifications: 'granted',
  };
  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name],
    requestPermission: jest.fn(async (name: PermissionName) => statuses[name]),
    openSettings: jest.fn(async () => undefined),
  };
}

/** Change `settings` before the app is launched. */
function createFakeRegion() {
  const settings: RegionSettings = {
    regionCode: 'GB',
    languageTag: 'en-GB',
    firstWeekday: 1,
    uses24HourClock: true,
    currencyCode: 'GBP',
    measurementSystem: 'metric',
  };
  return { settings, getSettings: () => settings };
}

function createFakeReminders() {
  const listeners = new Set<() => void>();
  const reminders = {
    pendingReminders: [] as Reminder[],
    async replaceReminders(newReminders: Reminder[]) {
      reminders.pendingReminders = newReminders;
    },
    subscribeToOpen(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openReminder: () => listeners.forEach((listener) => listener()),
  };
  return reminders;
}

export function createFakeDevice(disk: FakeDisk) {
  const fileStore = createFakeFileStore(disk);
  const copyImage = async (uri: string) => addFakePhoto(disk, await fileStore.readBytes(uri));
  const resizeImage: ImageProcessor['resizeImage'] = copyImage;
  const cropImage: ImageProcessor['cropImage'] = copyImage;
  const captureView: ImageProcessor['captureView'] = async () => addFakePhoto(disk, 'capture');

  return {
    camera: createFakeCamera(disk),
    connectivity: createFakeConnectivity(),
    fileStore,
    gallery: {
      pickPhotos: jest.fn(async (_maxPhotoCount: number) => [addFakePhoto(disk)]),
      takeInterruptedPick: jest.fn(async (): Promise<Photo[]> => []),
      saveImage: jest.fn(async (_uri: string) => undefined),
    },
    haptics: { playEffect: jest.fn() },
    imageProcessor: {
      resizeImage: jest.fn(resizeImage),
      cropImage: jest.fn(cropImage),
      captureView: jest.fn(captureView),
    },
    keyValueStore: createFakeKeyValueStore(disk),
    permissions: createFakePermissions(),
    region: createFakeRegion(),
    reminders: createFakeReminders(),
    sharing: {
      shareFile: jest.fn(async (_uri: string, _mimeType: string) => undefined),
      shareText: jest.fn(async (_text: string) => undefined),
      copyText: jest.fn(async (_text: string) => undefined),
      pickFile: jest.fn(async (_mimeTypes: string[]): Promise<PickedFile | null> => null),
      openUrl: jest.fn(async (_url: string) => undefined),
    },
    video: {
      Player: (props: VideoPlayerProps) => <View testID="video-player" {...props} />,
      createThumbnail: jest.fn(async () => addFakePhoto(disk, 'thumbnail')),
    },
    createId: (): string => randomUUID(),
  } satisfies DeviceServices;
}
