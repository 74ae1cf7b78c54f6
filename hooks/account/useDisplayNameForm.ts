import { z } from 'zod';
import { displayNameSchema } from '../../common/displayName';
import { saveDisplayName } from '../../stores/account/saveDisplayName';
import { useAccount } from '../useAccount';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useSession } from '../useSession';

const displayNameFormSchema = z.object({ displayName: displayNameSchema });

export function useDisplayNameForm(onSaved: () => void): ServerForm<{ displayName: string }> {
  const session = useSession();
  const { profile } = useAccount();
  return useServerForm({
    schema: displayNameFormSchema,
    defaultValues: { displayName: profile.displayName },
    async sendValues({ displayName }) {
      await saveDisplayName(session, displayName);
      onSaved();
    },
  });
}
