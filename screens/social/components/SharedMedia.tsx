import React, { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SharedSnap } from '../../../common/social';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { getTileColor } from '../../../components/OutfitTile';
import type { Theme } from '../../../constants/theme';
import { useMediaSource } from '../../../hooks/social/useMediaSource';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { VideoWithControls } from '../../components/VideoWithControls';

const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 16 / 9;
const FADE_DURATION_MS = 150;

interface SharedMediaProps {
  snap: SharedSnap;
  label: string;
  /** A video plays only while this is true. */
  isOnScreen: boolean;
}

/** The server's copy of a snap. Key it by `mediaKey`. */
export const SharedMedia: React.FC<SharedMediaProps> = ({ snap, label, isOnScreen }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { source, hasFailed, markFailed, retryLoad } = useMediaSource(snap.mediaKey);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const tileColor = colors[getTileColor(snap.mediaKey)];
  const aspectRatio = Math.min(Math.max(snap.aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  if (hasFailed) {
    return (
      <View style={[styles.frame, { aspectRatio }]}>
        <Icon name="cloud-offline-outline" size={32} color="textSecondary" />
        <AppText color="textSecondary">This snap didn’t load.</AppText>
        <Button size="small" variant="text" label="Try again" onPress={retryLoad} />
      </View>
    );
  }

  return (
    // An outfit render is transparent, so a loaded photo gets a tile color behind it.
    <View style={[styles.frame, { aspectRatio }, isPhotoLoaded && { backgroundColor: tileColor }]}>
      {/* A video covers the spinner with its first frame. */}
      {!isPhotoLoaded && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {source && snap.mediaType === 'photo' && (
        <AppImage
          label={label}
          source={source}
          transition={FADE_DURATION_MS}
          onLoad={() => setIsPhotoLoaded(true)}
          onError={markFailed}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && snap.mediaType === 'video' && (
        <VideoWithControls
          source={source}
          isOnScreen={isOnScreen}
          onError={markFailed}
          controlsStyle={styles.videoControls}
        />
      )}
      {snap.mode === 'aiFilm' && (
        <Badge tone="ai" icon="sparkles" label="AI Film" style={styles.filmBadge} />
      )}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
    },
    videoControls: { right: spacing.md, bottom: spacing.md },
    filmBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
  });
