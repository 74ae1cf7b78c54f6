import { createTestDevice, type TestDevice } from './createTestDevice';
import { launchApp, pressControl } from './renderApp';

export async function openSettings(device: TestDevice = createTestDevice()) {
  await launchApp(device);
  await pressControl(/My Page/, 'tab');
  await pressControl('Settings');
  return device;
}
