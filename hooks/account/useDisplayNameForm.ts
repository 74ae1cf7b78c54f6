import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../../common/account';
import { saveDisplayName } from '../../stores/account/saveDisplayName';
import { useAccount } from '../useAccount';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useSession } from '../useSession';

const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a name.')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`),
});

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
