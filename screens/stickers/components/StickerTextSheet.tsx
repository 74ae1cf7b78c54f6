import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_STICKER_TEXT_LENGTH } from '../../../utils/stickers/layoutCaption';

interface StickerTextSheetProps {
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Asks for the text of a label or a speech bubble. Visible while mounted. */
export const StickerTextSheet: React.FC<StickerTextSheetProps> = ({ onSubmit, onClose }) => {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const handleSubmit = (): void => {
    onClose();
    if (trimmedText) onSubmit(trimmedText);
  };
  return (
    <Sheet
      isVisible
      hasTitleBar
      label="Say something"
      onClose={onClose}
      footer={<Button label="Add to photo" isDisabled={!trimmedText} onPress={handleSubmit} />}
    >
      <TextField
        autoFocus
        label="Your words"
        value={text}
        onChangeText={setText}
        maxLength={MAX_STICKER_TEXT_LENGTH}
        hint={`${text.length}/${MAX_STICKER_TEXT_LENGTH}`}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
};
