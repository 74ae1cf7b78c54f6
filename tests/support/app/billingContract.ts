import type { Billing } from '../../../services/BillingServices';

/** One phone with a storefront account, over the mock of whatever the adapter wraps. */
export interface BillingHarness {
  /** Returns a new adapter on the same phone, as after a restart. */
  launchAdapter(): Promise<Billing>;
  setPaymentOutcome(outcome: 'succeed' | 'refuse' | 'cancel' | 'pending'): void;
  approvePendingPayments(): Promise<void>;
}

const OPTIONS = { accountToken: '3f2b8c1e-0000-4000-8000-000000000000', hasFreeTrial: false };

async function buyProduct(billing: Billing, productId: 'tokens_100' | 'pro_monthly') {
  const result = await billing.purchase(productId, OPTIONS);
  if (result.status !== 'purchased') throw new Error(`status is ${result.status}`);
  return result.receipt;
}

async function subscribeToUpdates(billing: Billing) {
  const listener = jest.fn();
  const unsubscribe = billing.onUpdate(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

/** Declares the tests that every `Billing` adapter must pass. */
export function describeBillingContract(createHarness: () => Promise<BillingHarness>) {
  let harness: BillingHarness;
  let billing: Billing;

  beforeEach(async () => {
    harness = await createHarness();
    billing = await harness.launchAdapter();
  });

  it('returns the receipt of the product that was bought', async () => {
    expect(await buyProduct(billing, 'tokens_100')).toMatchObject({ productId: 'tokens_100' });
  });

  it('redelivers a purchase on every launch until it is finished', async () => {
    const receipt = await buyProduct(billing, 'tokens_100');
    await subscribeToUpdates(await harness.launchAdapter());

    const { listener } = await subscribeToUpdates(await harness.launchAdapter());

    expect(listener.mock.calls).toEqual([[receipt]]);
  });

  it('does not redeliver a finished purchase', async () => {
    await billing.finishPurchase(await buyProduct(billing, 'tokens_100'));

    const { listener } = await subscribeToUpdates(await harness.launchAdapter());

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a payment that awaits approval as pending', async () => {
    harness.setPaymentOutcome('pending');

    expect(await billing.purchase('tokens_100', OPTIONS)).toEqual({ status: 'pending' });
  });

  it('delivers a pending purchase once it is approved', async () => {
    const { listener } = await subscribeToUpdates(billing);
    harness.setPaymentOutcome('pending');
    await billing.purchase('tokens_100', OPTIONS);

    await harness.approvePendingPayments();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ productId: 'tokens_100' }));
  });

  it('delivers nothing to a listener that unsubscribed', async () => {
    const { listener, unsubscribe } = await subscribeToUpdates(billing);
    harness.setPaymentOutcome('pending');
    await billing.purchase('tokens_100', OPTIONS);

    unsubscribe();
    await harness.approvePendingPayments();

    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves no purchase when the payment sheet is closed', async () => {
    harness.setPaymentOutcome('cancel');

    expect(await billing.purchase('tokens_100', OPTIONS)).toEqual({ status: 'cancelled' });
    expect(await billing.restore()).toEqual([]);
  });

  it('rejects a declined payment', async () => {
    harness.setPaymentOutcome('refuse');

    await expect(billing.purchase('tokens_100', OPTIONS)).rejects.toMatchObject({
      code: 'purchaseRefused',
    });
  });

  it('restores a running subscription after it was finished', async () => {
    const receipt = await buyProduct(billing, 'pro_monthly');
    await billing.finishPurchase(receipt);

    expect(await billing.restore()).toEqual([receipt]);
  });

  it('restores a pack only while it is unfinished', async () => {
    await billing.finishPurchase(await buyProduct(billing, 'tokens_100'));
    const unfinishedReceipt = await buyProduct(billing, 'tokens_100');

    expect(await billing.restore()).toEqual([unfinishedReceipt]);
  });
}
