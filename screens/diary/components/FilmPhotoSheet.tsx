import React from 'react';
import { StyleSheet } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { Theme } from '../../../constants/theme';
import type { FilmOutfit } from '../../../utils/diary/wornOutfits';
import { useThemedStyles } from '../../../utils/theme';
import { OutfitChoiceCard } from './OutfitChoiceCard';

interface FilmPhotoSheetProps {
  /** The sheet is visible while this is set. */
  photoUri: string | null;
  filmOutfit: FilmOutfit | null;
  onChangeOutfit: () => void;
  /** Called after `onClose`. */
  onConfirm: (photoUri: string, filmOutfit: FilmOutfit) => void;
  onClose: () => void;
}

/** Shows the cost before an existing photo becomes a film. */
export const FilmPhotoSheet: React.FC<FilmPhotoSheetProps> = ({
  photoUri,
  filmOutfit,
  onChangeOutfit,
  onConfirm,
  onClose,
}) => {
  const styles = useThemedStyles(createStyles);
  const handleConfirm = (): void => {
    if (!photoUri) return;
    if (!filmOutfit) return onChangeOutfit();
    onClose();
    onConfirm(photoUri, filmOutfit);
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
        The scene becomes pixel art, with your avatar in your place. The photo itself isn’t kept.
      </AppText>
      <OutfitChoiceCard
        wornOutfit={filmOutfit?.wornOutfit ?? null}
        color="background"
        onPress={onChangeOutfit}
      />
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
