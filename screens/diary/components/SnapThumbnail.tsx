import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppImage, type AppImageProps } from '../../../components/AppImage';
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

/** A crop keeps the head: it is at the top of a photo, and under a little scenery in a film. */
function getContentPosition(snap: Snap): AppImageProps['contentPosition'] {
  if (isTransparentSnap(snap)) return 'center';
  return snap.mode === 'aiFilm' ? { top: '35%', left: '50%' } : 'top';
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
          contentPosition={getContentPosition(snap)}
          onError={() => setFailedUri(uri)}
          style={isTransparentSnap(snap) ? styles.transparentImage : StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  transparentImage: { position: 'absolute', inset: 4 },
});
