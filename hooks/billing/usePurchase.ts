import { useState } from 'react';
import { AppError } from '../../common/errors';
import { isPlanProductId, type ProductId } from '../../common/products';
import { buyProduct } from '../../stores/billing/buyProduct';
import { createPurchaseStore, type PurchaseState } from '../../stores/billing/purchaseStore';
import type { StorefrontProduct } from '../../types/billing';
import { useAsyncAction } from '../useAsyncAction';
import { useSession, useSessionState } from '../useSession';
import { useToast } from '../useToast';
import { useGrantToast } from './useGrantToast';

export interface PurchaseControls extends Pick<PurchaseState, 'openPurchases'> {
  buyProduct: (product: StorefrontProduct) => void;
  /** The product whose payment or verification is running. */
  busyProductId: ProductId | null;
  errorMessage: string | null;
}

export function usePurchase(): PurchaseControls {
  const session = useSession();
  const showToast = useToast();
  const showGrantToast = useGrantToast();
  const { openPurchases } = useSessionState(createPurchaseStore);
  const [lastProductId, setLastProductId] = useState<ProductId | null>(null);

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (product: StorefrontProduct) => {
      setLastProductId(product.id);
      const outcome = await buyProduct(session, product, showGrantToast);
      if (outcome === 'ended') throw new AppError('invalidReceipt', `${product.id} has ended`);
      if (outcome !== 'granted' && outcome !== 'alreadyGranted' && outcome !== 'deferred') return;
      if (outcome !== 'granted' && isPlanProductId(product.id)) {
        showToast({ message: 'Your plan is updated.', tone: 'success' });
      } else {
        showGrantToast(product.id);
      }
    },
    'inline',
  );

  return {
    buyProduct: runAction,
    busyProductId: isRunning ? lastProductId : null,
    errorMessage,
    openPurchases,
  };
}
