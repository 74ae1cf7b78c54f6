import React from 'react';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';

interface ReplacePictureSheetProps {
  outfitName: string;
  onSave: (target: 'edited' | 'new') => void;
  onCancel: () => void;
}

/** Asks before a free edit deletes a paid picture. Visible while mounted. */
export const ReplacePictureSheet: React.FC<ReplacePictureSheetProps> = ({
  outfitName,
  onSave,
  onCancel,
}) => (
  <ConfirmationSheet
    isVisible
    title="Keep the old picture?"
    message={`The picture of ${outfitName} shows the old look. Keep it by saving a new outfit, or replace it with a sketch.`}
    confirmLabel="Save as a new outfit"
    onConfirm={() => onSave('new')}
    onCancel={onCancel}
  >
    <Button
      variant="textDestructive"
      label="Replace with a sketch"
      onPress={() => onSave('edited')}
    />
  </ConfirmationSheet>
);
