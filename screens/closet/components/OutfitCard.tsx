import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { THEMES, type Theme } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item, Outfit } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';
import { GridCard, OUTFIT_TILE_ASPECT_RATIO } from './GridCard';
import { OutfitPicture } from '../../components/OutfitPicture';

/** Below this window width the sprite at scale 2 leaves no room for the thumbnails. */
const NARROW_WINDOW_WIDTH = 375;
const THUMBNAIL_GAP = 4;
const MAX_THUMBNAIL_COUNT = 6;
/** Like the tile under them, the overlays stay light in the dark theme. */
const OVERLAY_COLOR = THEMES.light.colors.surface;

interface OutfitCardProps {
  outfit: Outfit;
  items: Item[];
  subtitle: string;
}

/** A generated outfit's sprite beside its items, or a combination's collage. */
export const OutfitCard: React.FC<OutfitCardProps> = ({ outfit, items, subtitle }) => {
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const styles = useThemedStyles(createStyles);
  const isNarrowWindow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  // A collage already shows the items.
  const thumbnailItems = outfit.spriteConfig ? items.slice(0, MAX_THUMBNAIL_COUNT) : [];
  const thumbnailSize = isNarrowWindow ? 28 : 36;

  return (
    <GridCard
      title={outfit.name}
      subtitle={subtitle}
      stateLabel={outfit.isFavorite ? 'Favourite' : undefined}
      onPress={() => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
    >
      <OutfitPicture
        outfit={outfit}
        scale={isNarrowWindow ? 1.5 : 2}
        style={[styles.tile, thumbnailItems.length > 0 && { paddingRight: thumbnailSize }]}
      >
        <View style={styles.thumbnails}>
          {thumbnailItems.map((item, index) => (
            <ItemTile
              key={index}
              category={item.category}
              imageUri={getFileUri(item.thumbnailPath)}
              size={thumbnailSize}
              style={styles.thumbnail}
            />
          ))}
        </View>
        {outfit.isFavorite && (
          <View style={styles.favorite}>
            <Icon name="heart" size={14} color="like" />
          </View>
        )}
      </OutfitPicture>
    </GridCard>
  );
};

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    tile: { aspectRatio: OUTFIT_TILE_ASPECT_RATIO },
    thumbnails: {
      position: 'absolute',
      top: 6,
      right: 6,
      bottom: 6,
      justifyContent: 'center',
      gap: THUMBNAIL_GAP,
    },
    thumbnail: { flexShrink: 1, backgroundColor: OVERLAY_COLOR },
    favorite: {
      position: 'absolute',
      top: 6,
      left: 6,
      padding: 4,
      borderRadius: radii.pill,
      backgroundColor: OVERLAY_COLOR,
    },
  });
