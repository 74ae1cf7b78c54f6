import React from 'react';
import { TOKENS_PER_IMAGE, TRIAL_TOKEN_COUNT } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Illustration } from '../../../components/Illustration';
import { formatTokenCount } from '../../../utils/format';

interface FreeWeekSheetProps {
  isVisible: boolean;
  tokenCost: number;
  isBusy: boolean;
  error: string | null;
  onStart: () => void;
  onSeePlans: () => void;
  onClose: () => void;
}

function describeCost(tokenCost: number): string {
  const cost = formatTokenCount(tokenCost);
  return tokenCost < TRIAL_TOKEN_COUNT
    ? `This uses ${cost} of them. Save ${TOKENS_PER_IMAGE} for your pixel avatar.`
    : `This needs about ${cost}, so it could use them all. Save ${TOKENS_PER_IMAGE} for your pixel avatar.`;
}

/** Takes the place of the low balance's sheet while the account can start its free week. */
export const FreeWeekSheet: React.FC<FreeWeekSheetProps> = ({
  isVisible,
  tokenCost,
  isBusy,
  error,
  onStart,
  onSeePlans,
  onClose,
}) => (
  <ConfirmationSheet
    isVisible={isVisible}
    artwork={<Illustration name="mascot-cheer" />}
    title="Your first week is free"
    message={`You get ${TRIAL_TOKEN_COUNT} tokens for 7 days, with nothing to pay or cancel. ${describeCost(tokenCost)}`}
    confirmLabel="Start free week and continue"
    cancelLabel="Not now"
    isBusy={isBusy}
    error={error}
    onConfirm={onStart}
    onCancel={onClose}
  >
    <Button label="See plans and packs" variant="text" isDisabled={isBusy} onPress={onSeePlans} />
  </ConfirmationSheet>
);
