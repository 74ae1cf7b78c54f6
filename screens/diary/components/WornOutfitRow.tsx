import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ItemTile } from '../../../components/ItemTile';
import { getTileColor, OutfitTile } from '../../../components/OutfitTile';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useFileUri, useItemLookup, useOutfits } from '../../../hooks/useRecords';
import type { WornOutfit } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';

export const TILE_SIZE = 56;

interface WornOutfitRowProps {
  wornOutfit: WornOutfit;
  title: string;
  subtitle: string;
  /** Replaces the picture. It is `TILE_SIZE` square. */
  thumbnail?: React.ReactNode;
  /** Content after the texts, such as a link or a chevron. */
  children?: React.ReactNode;
}

/** Shows the outfit's render, else its first item, else a T-shirt, beside two lines of text. */
export const WornOutfitRow: React.FC<WornOutfitRowProps> = ({
  wornOutfit,
  title,
  subtitle,
  thumbnail,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const outfit = useOutfits().records.find(({ id }) => id === wornOutfit.outfitId);
  const firstItem = useItemLookup()(wornOutfit.itemIds).at(0);

  return (
    <View style={styles.row}>
      {thumbnail ??
        (outfit?.renderPath ? (
          <OutfitTile
            size={TILE_SIZE}
            padding={2}
            tileColor={getTileColor(outfit.id)}
            imageUri={getFileUri(outfit.renderPath)}
          />
        ) : (
          <ItemTile
            size={TILE_SIZE}
            category={firstItem?.category ?? 'top'}
            imageUri={firstItem && getFileUri(firstItem.thumbnailPath)}
          />
        ))}
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xs },
    texts: { flex: 1, gap: 2 },
  });
