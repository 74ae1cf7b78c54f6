import React, { useState } from 'react';
import { AlternativePrompt } from './AlternativePrompt';
import { DeletionSheet } from './DeletionSheet';

/** Deletion for a user who has no handle yet, and therefore cannot reach Settings. */
export const DeleteAccountPrompt: React.FC = () => {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AlternativePrompt
        question="Changed your mind?"
        actionLabel="Delete my account"
        onPress={() => setIsConfirming(true)}
      />
      <DeletionSheet
        isVisible={isConfirming}
        title="Delete your account?"
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
