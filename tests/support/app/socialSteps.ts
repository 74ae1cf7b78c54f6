import { sendFriendRequestCallable } from '../../../common/callables/friends';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { launchApp, pressControl } from './renderApp';

export const ZURI_LINK = 'pixdrobe://add-friend/zuri';

export function createRequestingDevice() {
  const device = createTestDevice();
  device.services.functions.setHandler(sendFriendRequestCallable, () => ({
    status: 'pending' as const,
  }));
  return device;
}

export function listSentRequests({ services }: TestDevice) {
  return services.functions.listRequests(sendFriendRequestCallable);
}

export async function launchOnMyPage(device: TestDevice) {
  await launchApp(device);
  await pressControl(/My Page/, 'tab');
}

export async function openFriends(device: TestDevice) {
  await launchOnMyPage(device);
  await pressControl(/^Friends/);
}
