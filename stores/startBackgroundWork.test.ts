import { verifyReceiptCallable } from '../common/callables/billing';
import { buildAccount } from '../tests/support/app/builders';
import { createTestDevice } from '../tests/support/app/createTestDevice';
import { createPurchaseStore } from './billing/purchaseStore';
import { startBackgroundWork } from './startBackgroundWork';

beforeEach(() => jest.useFakeTimers());

async function startWithUnfinishedPurchase() {
  const { services, startSession } = createTestDevice({ account: null });
  services.functions.setHandler(verifyReceiptCallable, () => ({ outcome: 'granted' as const }));
  services.billing.deliverPurchase('tokens_100');
  const session = startSession();
  startBackgroundWork(session);
  await jest.advanceTimersByTimeAsync(0);

  async function createAccount() {
    services.database.setDocument('users/mia', buildAccount({}));
    services.database.setDocument('profiles/mia', {
      handle: 'mia',
      displayName: 'Mia',
      portrait: null,
    });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { services, session, createAccount };
}

it('sends no receipt before the user has an account', async () => {
  const { services } = await startWithUnfinishedPurchase();

  expect(services.functions.listRequests(verifyReceiptCallable)).toEqual([]);
});

it('keeps a grant for the first screen to announce', async () => {
  const { session, createAccount } = await startWithUnfinishedPurchase();

  await createAccount();

  expect(session.getStore(createPurchaseStore).getState().unannouncedGrant).toBe('tokens_100');
});

it('starts the work once, however often the account changes', async () => {
  const { services, createAccount } = await startWithUnfinishedPurchase();
  const onUpdate = jest.spyOn(services.billing, 'onUpdate');
  await createAccount();

  services.database.setDocument('users/mia', { permanentTokens: 7 });

  expect(onUpdate).toHaveBeenCalledTimes(1);
});
