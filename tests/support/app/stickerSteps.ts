import type { TestDeviceOptions } from './createTestDevice';
import { pressControl, renderApp } from './renderApp';

export async function openTray(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('Stickers', 'radio');
  return device;
}
