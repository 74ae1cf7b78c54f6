import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ImageTile } from '../../../components/ImageTile';
import { getTileColor } from '../../../components/OutfitTile';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useFileUri } from '../../../hooks/useRecords';
import type { Sticker } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';

interface TileButtonProps {
  label: string;
  onPress: () => void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export const StickerTile: React.FC<TileButtonProps & { sticker: Sticker }> = ({
  sticker,
  label,
  onPress,
  style,
}) => {
  const getFileUri = useFileUri();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={style}>
      <ImageTile
        imageUri={getFileUri(sticker.pngPath)}
        tileColor={getTileColor(sticker.id)}
        fallbackIllustration="sparkle"
        style={StyleSheet.absoluteFill}
      />
    </PressableScale>
  );
};

export const NewStickerTile: React.FC<TileButtonProps> = ({ label, onPress, style }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale aria-label="New sticker" onPress={onPress} style={[styles.newTile, style]}>
      <Icon name="add" color="primaryText" />
      <AppText
        variant="footnoteStrong"
        color="primaryText"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    newTile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.primaryText,
      backgroundColor: colors.surface,
    },
  });
