import React from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';

interface LeaveCandidatesSheetProps {
  isVisible: boolean;
  onDecideLater: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export const LeaveCandidatesSheet: React.FC<LeaveCandidatesSheetProps> = ({
  isVisible,
  onDecideLater,
  onDiscard,
  onClose,
}) => (
  <Sheet
    isVisible={isVisible}
    label="Leave these pieces?"
    hasTitleBar
    onClose={onClose}
    footer={
      <>
        <Button label="Decide later" onPress={onDecideLater} />
        <Button variant="text" label="Discard them" onPress={onDiscard} />
      </>
    }
  >
    <AppText color="textSecondary">
      {`They wait in your closet for 24 hours after the photo. Discard them, and you get your ${TOKENS_PER_IMAGE} tokens back.`}
    </AppText>
  </Sheet>
);
