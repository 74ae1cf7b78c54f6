import React from 'react';
import { StyleSheet } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { Theme } from '../../../constants/theme';
import type { WornOutfit } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';
import { FilmOutfitCard } from './FilmOutfitCard';

interface FilmPhotoSheetProps {
  /** The sheet is visible while this is set. */
  photoUri: string | null;
  /** Null for the clothes of the photo. */
  wornOutfit: WornOutfit | null;
  onChangeOutfit: () => void;
  /** Called after `onClose`. */
  onConfirm: (photoUri: string) => void;
  onClose: () => void;
}

/** Shows the cost before an existing photo becomes a film. */
export const FilmPhotoSheet: React.FC<FilmPhotoSheetProps> = ({
  photoUri,
  wornOutfit,
  onChangeOutfit,
  onConfirm,
  onClose,
}) => {
  const styles = useThemedStyles(createStyles);
  const handleConfirm = (): void => {
    if (!photoUri) return;
    onClose();
    onConfirm(photoUri);
  };

  return (
    <Sheet
      hasTitleBar
      label="Make an AI Film"
      isVisible={photoUri !== null}
      onClose={onClose}
      footer={
        <Button
          variant="ai"
          icon="sparkles"
          label="Make film"
          tokenCost={TOKENS_PER_IMAGE}
          onPress={handleConfirm}
        />
      }
    >
      <AppImage enforceEarlyResizing source={photoUri} contentFit="cover" style={styles.photo} />
      <AppText color="textSecondary" align="center">
        Your place is redrawn in pixel art, with your avatar in it. The photo itself isn’t kept.
      </AppText>
      <FilmOutfitCard wornOutfit={wornOutfit} color="background" onPress={onChangeOutfit} />
    </Sheet>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    photo: {
      width: 132,
      height: 176,
      alignSelf: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
  });
