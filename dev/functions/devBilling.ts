import type { Receipt } from '../../common/callables/billing';
import type { BillingDependencies } from '../../functions/src/billing/createBillingFunctions';
import { createCallable } from '../../functions/src/createCallable';
import type { FunctionMap } from '../../functions/src/FunctionMap';
import type { ServerContext } from '../../functions/src/ServerContext';
import { fakeStoreCallable, type FakeStoreRequest } from '../billing/fakeStoreCallable';
import { createFakeVerifier } from './fakeStore/createFakeVerifier';
import {
  createFakePurchase,
  createFakeReceipt,
  findFakeSubscription,
} from './fakeStore/fakePurchases';
import { simulateStoreEvent } from './fakeStore/simulateStoreEvent';

export function createDevBillingDependencies(context: ServerContext): BillingDependencies {
  const verifier = createFakeVerifier(context);
  return { loadReceiptVerifier: () => Promise.resolve(verifier), storeSecretNames: [] };
}

async function runStoreRequest(
  context: ServerContext,
  uid: string,
  request: FakeStoreRequest,
): Promise<Receipt[]> {
  if (request.action === 'purchase') return [await createFakePurchase(context, uid, request)];
  if (request.action === 'restore') {
    const subscription = await findFakeSubscription(context, uid);
    return subscription ? [createFakeReceipt(subscription)] : [];
  }
  const loadVerifier = createDevBillingDependencies(context).loadReceiptVerifier;
  return simulateStoreEvent({ context, loadVerifier, uid }, request.action);
}

export function createDevBillingFunctions(context: ServerContext): FunctionMap {
  return {
    devFakeStore: createCallable(fakeStoreCallable, async (uid, request) => ({
      receipts: await runStoreRequest(context, uid, request),
    })),
  };
}
