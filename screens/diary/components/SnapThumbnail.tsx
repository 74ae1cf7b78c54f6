import React, { useState } from 'react';
import { StyleSheet, View, type ImageStyle, type StyleProp, type ViewStyle } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { Icon } from '../../../components/Icon';
import { getTileColor } from '../../../components/OutfitTile';
import { useFileUri } from '../../../hooks/useRecords';
import type { Snap } from '../../../types/records';
import { isTransparentSnap } from '../../../utils/snapMedia';
import { useTheme } from '../../../utils/theme';

interface SnapThumbnailProps {
  snap: Snap;
  /** Sets the size, which the image covers. */
  style: StyleProp<ViewStyle>;
  /** Overlays, such as a video's duration. */
  children?: React.ReactNode;
}

function getImageStyle(snap: Snap): StyleProp<ImageStyle> {
  if (snap.mode === 'aiFilm') return styles.filmImage;
  return isTransparentSnap(snap) ? styles.transparentImage : StyleSheet.absoluteFill;
}

export const SnapThumbnail: React.FC<SnapThumbnailProps> = ({ snap, style, children }) => {
  const { colors } = useTheme();
  const uri = useFileUri()(snap.thumbnailPath);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const backgroundColor = colors[getTileColor(snap.outfitId ?? snap.id)];

  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {uri === failedUri ? (
        <Icon name="image-outline" color="onTile" />
      ) : (
        <AppImage
          source={{ uri }}
          recyclingKey={uri}
          contentFit={isTransparentSnap(snap) ? 'contain' : 'cover'}
          onError={() => setFailedUri(uri)}
          style={getImageStyle(snap)}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  transparentImage: { position: 'absolute', inset: 4 },
  // A film is enlarged towards its lower middle, where the avatar usually stands.
  filmImage: { position: 'absolute', top: '-24%', bottom: '-2%', left: '-12%', right: '-12%' },
});
