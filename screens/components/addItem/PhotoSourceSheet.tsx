import React from 'react';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { PhotoPicker } from '../../../hooks/addItem/useGarmentPhotoPicker';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  photoPicker: PhotoPicker;
  onClose: () => void;
}

export const PhotoSourceSheet: React.FC<PhotoSourceSheetProps> = ({
  isVisible,
  title,
  message,
  photoPicker,
  onClose,
}) => {
  const closeAndOpen = (openSource: () => void) => (): void => {
    onClose();
    openSource();
  };
  return (
    <Sheet isVisible={isVisible} label={title} hasTitleBar onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ListGroup color="background">
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          onPress={closeAndOpen(photoPicker.takePhotos)}
        />
        <ListRow
          icon="images-outline"
          title="Pick from photos"
          onPress={closeAndOpen(photoPicker.pickPhotos)}
        />
      </ListGroup>
    </Sheet>
  );
};
