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
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet isVisible={isVisible} label={title} hasTitleBar onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ListGroup color="background">
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          onPress={closeAndRun(photoPicker.takePhotos)}
        />
        <ListRow
          icon="images-outline"
          title="Pick from photos"
          onPress={closeAndRun(photoPicker.pickPhotos)}
        />
      </ListGroup>
    </Sheet>
  );
};
