import React, { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { FriendCodeCard } from './FriendCodeCard';

/** A header button that shows the user's QR code, which needs no connection. */
export const FriendCodeButton: React.FC = () => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="qr-code-outline" label="My QR code" onPress={() => setIsVisible(true)} />
      <Sheet
        hasTitleBar
        isVisible={isVisible}
        label="My QR code"
        onClose={() => setIsVisible(false)}
      >
        <FriendCodeCard />
      </Sheet>
    </>
  );
};
