import type { Receipt } from '../../common/callables/billing';
import type { BillingDependencies } from '../../functions/src/billing/createBillingFunctions';
import { createCallable } from '../../functions/src/createCallable';
import type { FunctionMap } from '../../functions/src/FunctionMap';
import type { ServerContext } from '../../functions/src/ServerContext';
import {
  fakeStorefrontCallable,
  type FakeStorefrontRequest,
} from '../billing/fakeStorefrontCallable';
import { createFakeVerifier } from './fakeStorefront/createFakeVerifier';
import {
  createFakePurchase,
  createFakeReceipt,
  findFakeSubscription,
} from './fakeStorefront/fakePurchases';
import { simulateStorefrontEvent } from './fakeStorefront/simulateStorefrontEvent';

export function createDevBillingDependencies(context: ServerContext): BillingDependencies {
  const verifier = createFakeVerifier(context);
  return { loadReceiptVerifier: () => Promise.resolve(verifier), storefrontSecretNames: [] };
}

async function runStorefrontRequest(
  context: ServerContext,
  uid: string,
  request: FakeStorefrontRequest,
): Promise<Receipt[]> {
  if (request.action === 'purchase') return [await createFakePurchase(context, uid, request)];
  if (request.action === 'restore') {
    const subscription = await findFakeSubscription(context, uid);
    return subscription ? [createFakeReceipt(subscription)] : [];
  }
  const loadVerifier = createDevBillingDependencies(context).loadReceiptVerifier;
  return simulateStorefrontEvent({ context, loadVerifier, uid }, request.action);
}

export function createDevBillingFunctions(context: ServerContext): FunctionMap {
  return {
    ...createCallable(fakeStorefrontCallable, async (uid, request) => ({
      receipts: await runStorefrontRequest(context, uid, request),
    })),
  };
}
