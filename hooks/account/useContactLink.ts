import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Opens a new email to the team. A phone without a mail app gets the address on its clipboard. */
export function useContactLink(): { contactEmail: string; openEmail: () => void } {
  const { appInfo, sharing } = useServices();
  const { contactEmail } = appInfo;
  const showToast = useToast();
  const { runAction } = useAsyncAction(async () => {
    try {
      await sharing.openUrl(`mailto:${contactEmail}`);
    } catch {
      await sharing.copyText(contactEmail);
      showToast({ message: 'No mail app found. We copied the address.', tone: 'info' });
    }
  });
  return { contactEmail, openEmail: runAction };
}
