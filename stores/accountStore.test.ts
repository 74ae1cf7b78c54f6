import { AppError } from '../common/errors';
import { createTestPhone, TEST_USER, type TestPhone } from '../tests/support/app/createTestPhone';
import { createAccountStore, LISTENER_RESTART_DELAY_MS } from './accountStore';

const accountPath = `users/${TEST_USER.uid}`;

async function openAccountStore(phone: TestPhone) {
  const session = phone.startSession();
  const store = session.getStore(createAccountStore);
  await jest.advanceTimersByTimeAsync(0);
  return { session, store };
}

async function createPhoneWithCache() {
  const phone = createTestPhone();
  const { session } = await openAccountStore(phone);
  session.end();
  return phone;
}

function failNextListener({ services }: TestPhone) {
  return jest
    .spyOn(services.database, 'watchDocument')
    .mockImplementationOnce((_path, _schema, { onError }) => {
      void Promise.resolve(new AppError('notFound', 'Listener was denied')).then(onError);
      return () => undefined;
    });
}

beforeEach(() => jest.useFakeTimers());

it('follows the balance again after its listener has failed', async () => {
  const phone = await createPhoneWithCache();
  failNextListener(phone);
  const { store } = await openAccountStore(phone);
  phone.services.database.setDocument(accountPath, { permanentTokens: 7 });

  await jest.advanceTimersByTimeAsync(LISTENER_RESTART_DELAY_MS);

  expect(store.getState()).toMatchObject({ status: 'ready', account: { permanentTokens: 7 } });
});

it('restarts no listener after the session has ended', async () => {
  const phone = await createPhoneWithCache();
  const watchDocument = failNextListener(phone);
  const { session } = await openAccountStore(phone);
  watchDocument.mockClear();

  session.end();
  await jest.advanceTimersByTimeAsync(LISTENER_RESTART_DELAY_MS);

  expect(watchDocument).not.toHaveBeenCalled();
});

it('reports a deleted account as missing while its profile still exists', async () => {
  const phone = await createPhoneWithCache();
  phone.services.database.setDocument(accountPath, null);

  const { store } = await openAccountStore(phone);

  expect(store.getState().status).toBe('missing');
});
