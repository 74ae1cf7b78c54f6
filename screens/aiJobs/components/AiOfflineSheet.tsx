import React from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { StateView } from '../../../components/StateView';

interface AiOfflineSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export const AiOfflineSheet: React.FC<AiOfflineSheetProps> = ({ isVisible, onClose }) => (
  <Sheet
    isVisible={isVisible}
    label="You’re offline"
    onClose={onClose}
    footer={<Button label="OK" onPress={onClose} />}
  >
    <StateView
      size="section"
      illustration="state-offline"
      title="You’re offline"
      message="AI needs a connection. No tokens were used."
    />
  </Sheet>
);
