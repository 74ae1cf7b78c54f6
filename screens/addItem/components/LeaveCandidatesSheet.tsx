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
      {`We’ll hold them for up to 24 hours. If you discard them, you get your ${TOKENS_PER_IMAGE} tokens back.`}
    </AppText>
  </Sheet>
);
