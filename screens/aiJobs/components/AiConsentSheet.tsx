import React from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

// A change to what these rows disclose needs a new AI_CONSENT_VERSION.
const DISCLOSURES = [
  {
    icon: 'shirt-outline',
    title: 'Photos you choose',
    subtitle: 'Clothes, outfits, your face and AI Film snaps. An outside AI service may read them.',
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
  onAgree: () => void;
  onCancel: () => void;
  onOpenPrivacyPolicy: () => void;
}

export const AiConsentSheet: React.FC<AiConsentSheetProps> = ({
  onAgree,
  onOpenPrivacyPolicy,
  ...sheetProps
}) => (
  <ConfirmationSheet
    {...sheetProps}
    artwork={<IconCircle icon="sparkles" tone="ai" size={64} />}
    title="OK to use AI?"
    message="To make your pictures, we send these to Pixdrobe’s server."
    confirmLabel="Agree"
    onConfirm={onAgree}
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
