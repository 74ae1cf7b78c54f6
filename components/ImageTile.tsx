import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IllustrationName } from '../constants/illustrations';
import type { TileColor } from '../constants/theme';
import { useTheme } from '../utils/theme';
import { AppImage } from './AppImage';
import { Illustration } from './Illustration';
import { getImageAccessibilityProps } from './imageAccessibility';

export interface TileProps {
  imageUri: string | null | undefined;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  /** The side of a square tile. Otherwise `style` sets the size. */
  size?: number;
  /** The margin around the image; by default proportional to the tile. */
  padding?: number;
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a badge. */
  children?: React.ReactNode;
}

interface ImageTileProps extends TileProps {
  tileColor: TileColor;
  /** Shown when `imageUri` is absent or fails to load. */
  fallbackIllustration: IllustrationName;
}

/** Tiles below this size use the thumbnail radius and the small fallback icon. */
const THUMBNAIL_SIZE_LIMIT = 48;

export const ImageTile: React.FC<ImageTileProps> = ({
  imageUri,
  label,
  size,
  padding,
  style,
  children,
  tileColor,
  fallbackIllustration,
}) => {
  const { colors, radii } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isThumbnail = size !== undefined && size < THUMBNAIL_SIZE_LIMIT;
  const inset = padding ?? '7%';

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isThumbnail ? radii.thumbnail : radii.tile,
          backgroundColor: colors[tileColor],
        },
        style,
      ]}
    >
      <View
        {...getImageAccessibilityProps(label)}
        style={[styles.picture, { top: inset, right: inset, bottom: inset, left: inset }]}
      >
        {imageUri && imageUri !== failedUri ? (
          <AppImage
            testID="tile-image"
            source={{ uri: imageUri }}
            recyclingKey={imageUri}
            contentFit="contain"
            enforceEarlyResizing
            onError={() => setFailedUri(imageUri)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Illustration name={fallbackIllustration} scale={isThumbnail ? 1 : 2} />
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  picture: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
