import { useCallback, useEffect } from 'react';
import { watchPurchases, type GrantListener } from '../../stores/billing/verifyPurchase';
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

export function usePurchaseUpdates(): void {
  const session = useSession();
  const showGrantToast = useGrantToast();
  useEffect(() => watchPurchases(session, showGrantToast), [session, showGrantToast]);
}
