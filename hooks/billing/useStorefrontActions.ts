import { restorePurchases, type RestoreOutcome } from '../../stores/billing/restorePurchases';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast, type ToastMessage } from '../useToast';

const RESTORE_TOASTS: Record<RestoreOutcome, ToastMessage> = {
  restored: { message: 'Your purchases are restored.', tone: 'success' },
  upToDate: { message: 'Your purchases are up to date.', tone: 'success' },
  nothingFound: { message: 'Your store account has nothing to restore.', tone: 'info' },
};

export function useStorefrontActions(): Record<'restore' | 'manageSubscription', AsyncAction<[]>> {
  const session = useSession();
  const showToast = useToast();
  return {
    restore: useAsyncAction(async () => {
      // The copy restarts the toast's timer when the outcome repeats.
      showToast({ ...RESTORE_TOASTS[await restorePurchases(session)] });
    }),
    manageSubscription: useAsyncAction(() => session.services.billing.openSubscriptionSettings()),
  };
}
