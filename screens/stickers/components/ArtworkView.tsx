import React, { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { convertToPixelPaths } from '../../../common/sprite/pixelPaths';
import { AppImage } from '../../../components/AppImage';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import { PixelPathsView } from '../../../components/PixelPathsView';
import { composeSticker, type StickerArtwork } from '../../../utils/stickers/stickerArtwork';

const MAX_SPRITE_SCALE = 5;

interface ArtworkViewProps {
  artwork: StickerArtwork;
  outlineColor: string;
  /** Points per pixel of the artwork. */
  scale: number;
  label?: string;
  onPhotoDisplay?: () => void;
  onPhotoError?: () => void;
}

const SpriteArtworkView: React.FC<ArtworkViewProps> = ({ artwork, outlineColor, scale, label }) => {
  const paths = useMemo(
    () => convertToPixelPaths(composeSticker(artwork, outlineColor)),
    [artwork, outlineColor],
  );
  const pixelRatio = PixelRatio.get();
  return (
    <PixelPathsView
      paths={paths}
      width={artwork.image.width}
      height={artwork.image.height}
      scale={Math.min(MAX_SPRITE_SCALE, Math.floor(scale * pixelRatio) / pixelRatio)}
      label={label}
    />
  );
};

/** Draws the outline and the photo as layers, so that JavaScript does no pixel work. */
const PhotoArtworkView: React.FC<ArtworkViewProps & NonNullable<StickerArtwork['photo']>> = ({
  artwork,
  outlineColor,
  scale,
  label,
  uri,
  rectangle,
  outlinePath,
  onPhotoDisplay,
  onPhotoError,
}) => {
  const { width, height } = artwork.image;
  const size = { width: width * scale, height: height * scale };
  const photoLayout = {
    left: rectangle.x * scale,
    top: rectangle.y * scale,
    width: rectangle.width * scale,
    height: rectangle.height * scale,
  };
  return (
    <View {...getImageAccessibilityProps(label)} style={[styles.frame, size]}>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={outlinePath} fill={outlineColor} />
      </Svg>
      <AppImage
        key={uri}
        source={{ uri }}
        testID="sticker-photo"
        contentFit="fill"
        cachePolicy="none"
        loading="eager"
        onDisplay={onPhotoDisplay}
        onError={onPhotoError}
        style={[styles.photo, photoLayout]}
      />
    </View>
  );
};

/** Shows a sticker before it is encoded. */
export const ArtworkView: React.FC<ArtworkViewProps> = (props) =>
  props.artwork.photo ? (
    <PhotoArtworkView {...props} {...props.artwork.photo} />
  ) : (
    <SpriteArtworkView {...props} />
  );

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  photo: { position: 'absolute' },
});
