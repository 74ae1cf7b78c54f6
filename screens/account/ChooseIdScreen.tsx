import React from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { handleSchema } from '../../common/account';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useClaimHandle } from '../../hooks/account/useClaimHandle';
import { useHandleAvailability } from '../../hooks/account/useHandleAvailability';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { InviteCodeField } from '../billing/components/InviteCodeField';
import { FormTextField } from '../components/FormTextField';
import { DeleteAccountPrompt } from './components/DeleteAccountPrompt';
import { HandlePreview } from './components/HandlePreview';
import { OnboardingHeading } from './components/OnboardingHeading';
import { useHasSpaceAboveKeyboard } from './components/useHasSpaceAboveKeyboard';

// A wrong invite code must not block the sign-up, so the form accepts any text for it.
const formSchema = z.object({ handle: handleSchema, inviteCode: z.string() });

/** Shown to every signed-in user without an account, so an interrupted sign-up resumes here. */
export const ChooseIdScreen: React.FC = () => {
  const { auth } = useSession().services;
  const signOut = useAsyncAction(() => auth.signOut());
  const claimHandle = useClaimHandle();
  const { form, submitForm, isSubmitting, formError } = useServerForm({
    schema: formSchema,
    defaultValues: { handle: '', inviteCode: '' },
    sendValues: ({ handle, inviteCode }) => claimHandle(handle, inviteCode),
    fieldsByErrorCode: { handleTaken: 'handle', invalidHandle: 'handle' },
  });
  const typedHandle = useWatch({ control: form.control, name: 'handle' });
  const handle = handleSchema.safeParse(typedHandle).data ?? null;
  const isAvailable = useHandleAvailability(handle);
  const hasPreviewSpace = useHasSpaceAboveKeyboard();
  useAnnouncement(isAvailable ? `@${handle} is available` : undefined);

  return (
    <Screen
      isScrollable
      header={
        <Header title="Step 2 of 2">
          <Button variant="text" label="Sign out" onPress={signOut.runAction} />
        </Header>
      }
      footer={<Button label="Open my closet" onPress={submitForm} isBusy={isSubmitting} />}
    >
      <OnboardingHeading
        title="Pick your ID"
        subtitle="It’s how friends will find you."
        hasAppIcon={false}
      />
      {hasPreviewSpace && <HandlePreview handle={handle ?? 'you'} />}
      <FormTextField
        control={form.control}
        name="handle"
        label="Your ID"
        prefix={typedHandle.includes('@') ? undefined : '@'}
        hint="3–20 characters: a–z, 0–9 and _"
        error={isAvailable === false && !isSubmitting ? ERROR_MESSAGES.handleTaken : null}
        rightAccessory={
          isAvailable && <Badge label="Available" tone="success" icon="checkmark-circle" />
        }
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <InviteCodeField
        control={form.control}
        name="inviteCode"
        isOptional
        onSubmitEditing={submitForm}
      />
      {formError && <InlineMessage tone="error" message={formError} />}
      <DeleteAccountPrompt />
    </Screen>
  );
};
