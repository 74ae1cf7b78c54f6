import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Receipt } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import type { Billing, BillingServices } from '../../services/BillingServices';
import type { DevFeatureContext } from '../DevFeatureContext';
import { listFakeProducts } from './fakeProducts';
import {
  fakeStorefrontCallable,
  type FakeStorefrontRequest,
  type StorefrontEvent,
} from './fakeStorefrontCallable';

export type FakeStorefrontMode = 'succeed' | 'refuse' | 'cancel' | 'pending' | 'unavailable';

interface FakeStorefrontState {
  mode: FakeStorefrontMode;
  unfinishedReceipts: Receipt[];
}

/** The dev entry's `Billing`, with the controls of the dev panel and the acceptance tests. */
export interface FakeBilling extends Billing {
  /** Persists across launches. */
  state: StoreApi<FakeStorefrontState>;
  simulateEvent(event: StorefrontEvent): Promise<void>;
}

function confirmCancellation(): Promise<boolean> {
  const question = 'Fake store: cancel the subscription?';
  if (Platform.OS === 'web') return Promise.resolve(window.confirm(question));
  return new Promise((resolve) =>
    Alert.alert(question, undefined, [
      { text: 'No', onPress: () => resolve(false) },
      { text: 'Yes', onPress: () => resolve(true) },
    ]),
  );
}

export function createDevBillingServices({ baseServices }: DevFeatureContext): BillingServices {
  const listeners = new Set<(receipt: Receipt) => void>();
  const state = createStore<FakeStorefrontState>()(
    persist((): FakeStorefrontState => ({ mode: 'succeed', unfinishedReceipts: [] }), {
      name: 'pixdrobe-dev/store',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  const hydration = Promise.resolve(state.persist.rehydrate());

  async function assertAvailable(): Promise<void> {
    await hydration;
    if (state.getState().mode === 'unavailable') {
      throw new AppError('storeUnavailable', 'mode is unavailable');
    }
  }

  async function requestStorefront(request: FakeStorefrontRequest): Promise<Receipt[]> {
    await assertAvailable();
    return (await baseServices.functions.callFunction(fakeStorefrontCallable, request)).receipts;
  }

  function setFinished(receipt: Receipt, isFinished: boolean): void {
    const others = state
      .getState()
      .unfinishedReceipts.filter(({ token }) => token !== receipt.token);
    state.setState({ unfinishedReceipts: isFinished ? others : [...others, receipt] });
  }

  const billing: FakeBilling = {
    state,
    getProducts: ({ isTrialUsed }) => assertAvailable().then(() => listFakeProducts(isTrialUsed)),
    async purchase(productId, options) {
      const { mode } = state.getState();
      if (mode === 'refuse') throw new AppError('purchaseRefused', 'mode is refuse');
      if (mode === 'cancel') return { status: 'cancelled' };
      const isPending = mode === 'pending';
      const [receipt] = await requestStorefront({
        action: 'purchase',
        productId,
        isPending,
        ...options,
      });
      setFinished(receipt, false);
      return isPending ? { status: 'pending' } : { status: 'purchased', receipt };
    },
    restore: async () => [
      ...(await requestStorefront({ action: 'restore' })),
      ...state.getState().unfinishedReceipts,
    ],
    onUpdate(listener) {
      listeners.add(listener);
      void hydration.then(() => {
        if (!listeners.has(listener)) return;
        for (const receipt of state.getState().unfinishedReceipts) listener(receipt);
      });
      return () => void listeners.delete(listener);
    },
    finishPurchase: (receipt) => Promise.resolve(setFinished(receipt, true)),
    async openSubscriptionSettings() {
      if (await confirmCancellation()) await billing.simulateEvent('cancel');
    },
    async simulateEvent(event) {
      for (const receipt of await requestStorefront({ action: event })) {
        for (const listener of listeners) listener(receipt);
      }
    },
  };
  return { billing };
}
