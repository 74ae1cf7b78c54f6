import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { createPurchaseStore } from '../../stores/billing/purchaseStore';
import type { GrantListener } from '../../stores/billing/verifyPurchase';
import { describeGrant } from '../../utils/billing/purchaseTexts';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export function useGrantToast(): GrantListener {
  const showToast = useToast();
  return useCallback(
    (productId) => showToast({ message: describeGrant(productId), tone: 'success' }),
    [showToast],
  );
}

/** Announces a purchase that was granted in the background, on whichever screen is open. */
export function useBackgroundGrantToast(): void {
  const purchaseStore = useSession().getStore(createPurchaseStore);
  const productId = useStore(purchaseStore, ({ unannouncedGrant }) => unannouncedGrant);
  const showGrantToast = useGrantToast();

  useEffect(() => {
    if (!productId) return;
    showGrantToast(productId);
    purchaseStore.setState({ unannouncedGrant: null });
  }, [purchaseStore, productId, showGrantToast]);
}
