import { AppError } from '../common/errors';
import {
  createTestDevice,
  TEST_USER,
  type TestDevice,
} from '../tests/support/app/createTestDevice';
import { createAccountStore, LISTENER_RESTART_DELAY_MS } from './accountStore';

const accountPath = `users/${TEST_USER.uid}`;

async function openAccountStore(device: TestDevice) {
  const session = device.startSession();
  const store = session.getStore(createAccountStore);
  await jest.advanceTimersByTimeAsync(0);
  return { session, store };
}

async function createDeviceWithCache() {
  const device = createTestDevice();
  const { session } = await openAccountStore(device);
  session.endSession();
  return device;
}

function failNextListener({ services }: TestDevice) {
  return jest
    .spyOn(services.database, 'watchDocument')
    .mockImplementationOnce((_path, _schema, { onError }) => {
      void Promise.resolve(new AppError('notFound', 'Listener was denied')).then(onError);
      return () => undefined;
    });
}

beforeEach(() => jest.useFakeTimers());

it('follows the balance again after its listener has failed', async () => {
  const device = await createDeviceWithCache();
  failNextListener(device);
  const { store } = await openAccountStore(device);
  device.services.database.setDocument(accountPath, { permanentTokens: 7 });

  await jest.advanceTimersByTimeAsync(LISTENER_RESTART_DELAY_MS);

  expect(store.getState()).toMatchObject({ status: 'ready', account: { permanentTokens: 7 } });
});

it('restarts no listener after the session has ended', async () => {
  const device = await createDeviceWithCache();
  const watchDocument = failNextListener(device);
  const { session } = await openAccountStore(device);
  watchDocument.mockClear();

  session.endSession();
  await jest.advanceTimersByTimeAsync(LISTENER_RESTART_DELAY_MS);

  expect(watchDocument).not.toHaveBeenCalled();
});

it('reports a deleted account as missing while its profile still exists', async () => {
  const device = await createDeviceWithCache();
  device.services.database.setDocument(accountPath, null);

  const { store } = await openAccountStore(device);

  expect(store.getState().status).toBe('missing');
});
