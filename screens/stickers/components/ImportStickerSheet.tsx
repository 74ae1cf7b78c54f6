import React from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useStickerImport, type ImportLocation } from '../../../hooks/stickers/useStickerImport';

interface ImportStickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export const ImportStickerSheet: React.FC<ImportStickerSheetProps> = ({ isVisible, onClose }) => {
  const stickerImport = useStickerImport();
  const startImport = (location: ImportLocation): void => {
    onClose();
    stickerImport.runAction(location);
  };
  return (
    <Sheet isVisible={isVisible} hasTitleBar label="Add a sticker" onClose={onClose}>
      <ListGroup color="background">
        <ListRow
          icon="images-outline"
          title="From Photos"
          subtitle="Saved from a chat or AirDrop"
          onPress={() => startImport('gallery')}
        />
        <ListRow
          icon="folder-open-outline"
          title="From Files"
          subtitle="A PNG from Quick Share"
          onPress={() => startImport('files')}
        />
      </ListGroup>
    </Sheet>
  );
};
