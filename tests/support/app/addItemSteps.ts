import { screen, userEvent } from '@testing-library/react-native';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { installCutoutServer } from './fakeCutoutServer';
import { addFakePhoto } from './fakeDevice';
import { launchApp, pressControl } from './renderApp';

export async function openAddItem(photoContents: string[], options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const server = installCutoutServer(device);
  const photos = photoContents.map((content) => addFakePhoto(device.disk, content));
  device.services.gallery.pickPhotos.mockResolvedValue(photos);
  const app = await launchApp(device);
  await pressControl('Add item');
  return { device, server, app };
}

export async function confirmQuote() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Find my clothes', busy: false }),
  );
}

export async function pickPhotos(photoContents: string[], options?: TestDeviceOptions) {
  const context = await openAddItem(photoContents, options);
  await pressControl(/Pick photos/);
  if (photoContents.length > 1) await confirmQuote();
  return context;
}

export function listItemNames(device: TestDevice) {
  return device.listRecords('items').map(({ name }) => name);
}
