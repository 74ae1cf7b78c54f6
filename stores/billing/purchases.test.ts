import {
  preparePurchaseCallable,
  verifyReceiptCallable,
  type ReceiptOutcome,
} from '../../common/callables/billing';
import { AppError, type ErrorCode } from '../../common/errors';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import type { StorefrontProduct } from '../../types/billing';
import { buyProduct } from './buyProduct';
import { createPurchaseStore } from './purchaseStore';
import { restorePurchases } from './restorePurchases';
import { watchPurchases } from './verifyPurchase';

const PACK: StorefrontProduct = {
  id: 'tokens_100',
  store: 'appStore',
  price: '£1',
  hasFreeTrial: false,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createBuyer() {
  const device = createTestDevice();
  const { functions, billing } = device.services;
  const stubReceiptOutcome = (outcome: ReceiptOutcome) =>
    functions.setHandler(verifyReceiptCallable, () => ({ outcome }));
  const failWith = (code: ErrorCode) =>
    functions.setHandler(verifyReceiptCallable, () => Promise.reject(new AppError(code, code)));
  functions.setHandler(preparePurchaseCallable, () => ({ accountToken: 'uuid' }));
  stubReceiptOutcome('granted');
  const session = device.startSession();
  return { device, billing, session, stubReceiptOutcome, failWith, onGranted: jest.fn() };
}

it('binds a purchase to the account and finishes it after the grant', async () => {
  const { billing, session, onGranted } = createBuyer();

  expect(await buyProduct(session, PACK, onGranted)).toBe('granted');

  expect(billing.purchase.mock.calls[0][1].accountToken).toBe('uuid');
  expect(billing.unfinishedReceipts.size).toBe(0);
});

it('takes no payment that the server could not verify', async () => {
  const { device, billing, session, onGranted } = createBuyer();
  device.services.functions.setHandler(preparePurchaseCallable, () =>
    Promise.reject(new AppError('storeUnavailable', 'No settings')),
  );

  await expect(buyProduct(session, PACK, onGranted)).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('grants at the next launch when the app dies between payment and verification', async () => {
  const { device, billing, session, onGranted } = createBuyer();
  billing.purchase.mockImplementationOnce(async (productId, options) => {
    session.endSession();
    return billing.purchase(productId, options);
  });
  await buyProduct(session, PACK, onGranted);
  expect(device.services.functions.listRequests(verifyReceiptCallable)).toEqual([]);

  watchPurchases(device.startSession(), onGranted);
  await jest.advanceTimersByTimeAsync(0);

  expect(onGranted.mock.calls).toEqual([['tokens_100']]);
  expect(billing.unfinishedReceipts.size).toBe(0);
});

it('retries a paid purchase until a store outage ends', async () => {
  const { session, stubReceiptOutcome, failWith, onGranted } = createBuyer();
  failWith('storeUnavailable');
  expect(await buyProduct(session, PACK, onGranted)).toBe('unverified');
  await jest.advanceTimersByTimeAsync(20_000);

  stubReceiptOutcome('granted');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onGranted).toHaveBeenCalledTimes(1);
  expect(session.getStore(createPurchaseStore).getState().openPurchases).toEqual({});
});

it("leaves another account's purchase unfinished without retrying it", async () => {
  const { device, billing, session, failWith, onGranted } = createBuyer();
  failWith('receiptOwnedByOtherAccount');
  watchPurchases(session, onGranted);

  billing.deliverPurchase('tokens_100');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.services.functions.listRequests(verifyReceiptCallable)).toHaveLength(1);
  expect(billing.unfinishedReceipts.size).toBe(1);
});

it('leaves a pending purchase unfinished', async () => {
  const { billing, session, stubReceiptOutcome, onGranted } = createBuyer();
  stubReceiptOutcome('pending');

  await buyProduct(session, PACK, onGranted);

  expect(billing.unfinishedReceipts.size).toBe(1);
});

it.each([
  ['granted', 'restored'],
  ['alreadyGranted', 'upToDate'],
  ['ended', 'nothingFound'],
] as const)('reports a restored receipt with outcome %s as %s', async (outcome, expected) => {
  const { billing, session, stubReceiptOutcome } = createBuyer();
  stubReceiptOutcome(outcome);
  billing.deliverPurchase('pro_monthly');

  expect(await restorePurchases(session)).toBe(expected);
});

it('says when a restored subscription belongs to another account', async () => {
  const { billing, session, failWith } = createBuyer();
  failWith('receiptOwnedByOtherAccount');
  billing.deliverPurchase('pro_monthly');

  await expect(restorePurchases(session)).rejects.toMatchObject({
    code: 'receiptOwnedByOtherAccount',
  });
});
