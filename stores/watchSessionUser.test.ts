import type { AuthUser } from '../services/AuthService';
import { createTestDevice, TEST_USER } from '../tests/support/app/createTestDevice';
import { watchSessionUser } from './watchSessionUser';

const flushPromises = () => new Promise(setImmediate);

/** Starts watching on a device whose Auth reports nothing until `reportAuthUser` is called. */
async function relaunchStalled({ services }: ReturnType<typeof createTestDevice>) {
  const watchUser = jest.spyOn(services.auth, 'watchUser').mockReturnValue(() => undefined);
  const listener = jest.fn();
  watchSessionUser(services, listener);
  await flushPromises();
  const reportAuthUser = (user: AuthUser | null) => watchUser.mock.calls[0][0](user);
  return { listener, reportAuthUser };
}

async function createUsedDevice() {
  const device = createTestDevice();
  watchSessionUser(device.services, jest.fn());
  await flushPromises();
  return device;
}

it('reports the last known user before Auth answers', async () => {
  const { listener } = await relaunchStalled(await createUsedDevice());

  expect(listener.mock.calls).toEqual([[TEST_USER]]);
});

it('reports nothing more when Auth confirms the user', async () => {
  const { listener, reportAuthUser } = await relaunchStalled(await createUsedDevice());

  reportAuthUser(TEST_USER);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a sign-out when Auth disagrees', async () => {
  const { listener, reportAuthUser } = await relaunchStalled(await createUsedDevice());

  reportAuthUser(null);

  expect(listener).toHaveBeenLastCalledWith(null);
});

it('forgets a user who signed out', async () => {
  const device = await createUsedDevice();
  await device.services.auth.signOut();

  const { listener } = await relaunchStalled(device);

  expect(listener).not.toHaveBeenCalled();
});
