import type React from 'react';
import { usePurchaseUpdates } from '../../../hooks/billing/usePurchaseUpdates';

/** Verifies purchases that were paid but not yet granted, whichever screen is open. */
export const BillingBackground: React.FC = () => {
  usePurchaseUpdates();
  return null;
};
