import React from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useAiRecipient, type AiRecipientState } from '../../../hooks/aiJobs/useAiRecipient';

// A change to what these rows disclose needs a new AI_CONSENT_VERSION.
const DISCLOSURES = [
  {
    icon: 'shirt-outline',
    title: 'Photos you choose',
    subtitle: 'Clothes, outfits, your face and AI Film snaps.',
  },
  {
    icon: 'happy-outline',
    title: 'Your avatar and items’ looks',
    subtitle: 'To draw and dress your pixel self. Our server only.',
  },
  {
    icon: 'body-outline',
    title: 'Height, weight and body type',
    subtitle: 'With every avatar, outfit and film. Our server only.',
  },
] as const;

interface AiConsentSheetProps {
  isVisible: boolean;
  isBusy: boolean;
  error: string | null;
  onAgree: (recipientName: string | null) => void;
  onCancel: () => void;
  onOpenPrivacyPolicy: () => void;
}

function describeRecipient(recipient: AiRecipientState): string {
  if (recipient.status === 'loading') return 'Checking who reads your photos…';
  if (recipient.status === 'failed') return 'We couldn’t check who reads your photos.';
  return recipient.recipientName === null
    ? 'To make your pictures, we send these to Pixdrobe’s server. No outside AI service receives them.'
    : `To make your pictures, we send these to Pixdrobe’s server, which passes your photos to ${recipient.recipientName}, an outside AI service.`;
}

export const AiConsentSheet: React.FC<AiConsentSheetProps> = ({
  onAgree,
  onOpenPrivacyPolicy,
  ...sheetProps
}) => {
  const recipient = useAiRecipient(sheetProps.isVisible);
  const handleConfirm = (): void => {
    if (recipient.status === 'ready') onAgree(recipient.recipientName);
  };
  return (
    <ConfirmationSheet
      {...sheetProps}
      artwork={<IconCircle icon="sparkles" tone="ai" size={64} />}
      title="OK to use AI?"
      message={describeRecipient(recipient)}
      error={recipient.status === 'failed' ? recipient.errorMessage : sheetProps.error}
      confirmLabel="Agree"
      isConfirmDisabled={recipient.status !== 'ready'}
      onConfirm={handleConfirm}
    >
      <ListGroup color="background">
        {DISCLOSURES.map((disclosure) => (
          <ListRow key={disclosure.title} {...disclosure} iconColor="aiText" isTitleStrong />
        ))}
      </ListGroup>
      <AppText variant="footnote" color="textSecondary" align="center">
        Our server keeps a result only until your phone has it, and never your original photos. You
        can change your mind in Settings.
      </AppText>
      <Button
        variant="text"
        size="small"
        label="How we use your data"
        isDisabled={sheetProps.isBusy}
        onPress={onOpenPrivacyPolicy}
      />
    </ConfirmationSheet>
  );
};
