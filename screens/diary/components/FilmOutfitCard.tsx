import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { Icon } from '../../../components/Icon';
import type { ColorToken, Theme } from '../../../constants/theme';
import type { WornOutfit } from '../../../types/records';
import { NO_WORN_OUTFIT } from '../../../utils/diary/wornOutfits';
import { useThemedStyles } from '../../../utils/theme';
import { OutfitChoiceCard } from './OutfitChoiceCard';
import { TILE_SIZE } from './WornOutfitRow';

interface FilmOutfitCardProps {
  /** Null for the clothes of the photo. */
  wornOutfit: WornOutfit | null;
  /** Absent until the photo is taken. */
  photoUri?: string | null;
  onPress?: () => void;
  isDisabled?: boolean;
  color?: ColorToken;
}

/** What the avatar of a film wears. */
export const FilmOutfitCard: React.FC<FilmOutfitCardProps> = ({
  wornOutfit,
  photoUri,
  ...cardProps
}) => {
  const styles = useThemedStyles(createStyles);
  if (wornOutfit) return <OutfitChoiceCard wornOutfit={wornOutfit} {...cardProps} />;

  const thumbnail = photoUri ? (
    <AppImage enforceEarlyResizing source={photoUri} contentFit="cover" style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <Icon name="shirt" size={26} color="aiText" />
    </View>
  );
  return (
    <OutfitChoiceCard
      wornOutfit={NO_WORN_OUTFIT}
      content={{ title: 'From this photo', subtitle: 'What you’re wearing', thumbnail }}
      {...cardProps}
    />
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    thumbnail: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.aiTint,
    },
  });
