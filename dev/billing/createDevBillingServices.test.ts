import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Receipt } from '../../common/callables/billing';
import { describeBillingContract } from '../../tests/support/app/billingContract';
import { createFakeFunctions } from '../../tests/support/app/fakeServer';
import { createDevBillingServices, type FakeBilling } from './createDevBillingServices';
import { fakeStorefrontCallable } from './fakeStorefrontCallable';

/** The fake storefront's callable, in memory. tests/functions covers the emulated one. */
function createStorefrontFunctions() {
  const functions = createFakeFunctions(() => true);
  const purchases: { receipt: Receipt; isPending: boolean }[] = [];
  functions.setHandler(fakeStorefrontCallable, (request) => {
    if (request.action === 'purchase') {
      const { productId, isPending } = request;
      const receipt = { store: 'appStore', productId, token: `t${purchases.length}` } as const;
      purchases.push({ receipt, isPending });
      return { receipts: [receipt] };
    }
    const matches = purchases.filter(({ receipt, isPending }) =>
      request.action === 'approve' ? isPending : receipt.productId === 'pro_monthly',
    );
    return { receipts: matches.map(({ receipt }) => receipt) };
  });
  return functions;
}

describeBillingContract(async () => {
  await AsyncStorage.clear();
  const context: any = { baseServices: { functions: createStorefrontFunctions() } };
  let billing: FakeBilling;
  return {
    async launchAdapter() {
      billing = createDevBillingServices(context).billing as FakeBilling;
      await billing.getProducts({ isTrialUsed: true });
      return billing;
    },
    setPaymentOutcome: (mode) => billing.state.setState({ mode }),
    approvePendingPayments: () => billing.simulateEvent('approve'),
  };
});
