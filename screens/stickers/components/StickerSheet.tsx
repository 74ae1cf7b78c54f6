import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import { InlineMessage } from '../../../components/InlineMessage';
import { Sheet } from '../../../components/Sheet';
import { useStickerActions } from '../../../hooks/stickers/useStickerActions';
import { useFileUri } from '../../../hooks/useRecords';
import type { LabeledSticker } from '../../../utils/stickers/labelStickers';
import { CheckeredPanel } from '../../../components/CheckeredPanel';

interface StickerSheetProps {
  sticker: LabeledSticker;
  onClose: () => void;
}

/** Shows a saved sticker with Share and Delete. */
export const StickerSheet: React.FC<StickerSheetProps> = ({ sticker, onClose }) => {
  const getFileUri = useFileUri();
  const { sharing, deletion } = useStickerActions(sticker);
  const [isConfirming, setIsConfirming] = useState(false);

  const renderPreview = (height: number): React.ReactElement => (
    <CheckeredPanel {...getImageAccessibilityProps(sticker.label)} style={styles.preview}>
      <AppImage
        source={{ uri: getFileUri(sticker.pngPath) }}
        contentFit="contain"
        style={{ height }}
      />
    </CheckeredPanel>
  );

  return (
    <>
      <Sheet isVisible={!isConfirming} hasTitleBar label="Your sticker" onClose={onClose}>
        {renderPreview(208)}
        {sharing.errorMessage ? <InlineMessage message={sharing.errorMessage} /> : null}
        <Button
          icon="share-outline"
          label="Share"
          isBusy={sharing.isRunning}
          onPress={() => sharing.runAction()}
        />
        <Button variant="textDestructive" label="Delete" onPress={() => setIsConfirming(true)} />
      </Sheet>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title="Delete this sticker?"
        message="You can’t undo this."
        confirmLabel="Delete sticker"
        cancelLabel="Keep it"
        isBusy={deletion.isRunning}
        error={deletion.errorMessage}
        onConfirm={() => deletion.runAction()}
        onCancel={() => setIsConfirming(false)}
      >
        {renderPreview(112)}
      </ConfirmationSheet>
    </>
  );
};

const styles = StyleSheet.create({
  preview: { padding: 16 },
});
