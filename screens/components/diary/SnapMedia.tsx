import { useIsFocused } from '@react-navigation/native';
import { Image, type ImageContentFit } from 'expo-image';
import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import type { Theme, TileColor } from '../../../constants/theme';
import { useIsAppInForeground } from '../../../hooks/useIsAppInForeground';
import { useServices } from '../../../hooks/useServices';
import type { Snap } from '../../../types/records';
import { formatDuration } from '../../../utils/diary/diaryFormats';
import { useTheme, useThemedStyles } from '../../../utils/theme';

interface SnapVideoProps {
  uri: string;
  durationMs: number;
  onError: () => void;
}

const SnapVideo: React.FC<SnapVideoProps> = ({ uri, durationMs, onError }) => {
  const { video } = useServices();
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(true);

  return (
    <>
      <video.Player
        source={{ uri }}
        isPlaying={isFocused && isAppInForeground && !isPaused}
        isMuted={isMuted}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.videoControls}>
        <IconButton
          variant="overlay"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play' : 'Pause'}
          onPress={() => setIsPaused(!isPaused)}
        />
        <IconButton
          variant="overlay"
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Turn sound on' : 'Turn sound off'}
          onPress={() => setIsMuted(!isMuted)}
        />
      </View>
      <Badge
        tone="overlay"
        icon="videocam"
        label={formatDuration(durationMs)}
        style={styles.cornerBadge}
      />
    </>
  );
};

interface SnapMediaProps extends Pick<Snap, 'mode' | 'mediaType' | 'durationMs'> {
  uri: string;
  /** Applies to a photo. A video always covers the frame. */
  contentFit: ImageContentFit;
  /** The color behind a transparent sprite, which also gets a margin. */
  tileColor?: TileColor;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
  /** Overlays, such as buttons. */
  children?: React.ReactNode;
}

/** A snap's photo, film or playing video at full size. */
export const SnapMedia: React.FC<SnapMediaProps> = ({
  uri,
  mode,
  mediaType,
  durationMs,
  contentFit,
  tileColor,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [hasFailed, setHasFailed] = useState(false);
  const isFilm = mode === 'aiFilm';

  const media =
    mediaType === 'video' ? (
      <SnapVideo uri={uri} durationMs={durationMs ?? 0} onError={() => setHasFailed(true)} />
    ) : (
      <View
        {...getImageAccessibilityProps(isFilm ? 'Your film' : 'Your photo')}
        style={tileColor ? styles.sprite : StyleSheet.absoluteFill}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={contentFit}
          contentPosition={isFilm ? 'bottom' : 'center'}
          cachePolicy="memory"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors[tileColor && !hasFailed ? tileColor : 'surfaceMuted'] },
        style,
      ]}
    >
      {hasFailed ? (
        <View role="alert" style={styles.failure}>
          <Icon name="image-outline" size={40} color="textSecondary" />
          <AppText color="textSecondary" align="center">
            {`We can’t open this ${mediaType}. It may be damaged.`}
          </AppText>
        </View>
      ) : (
        media
      )}
      {isFilm && <Badge tone="ai" icon="sparkles" label="AI Film" style={styles.cornerBadge} />}
      {children}
    </View>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', justifyContent: 'center', borderRadius: radii.card },
    sprite: { position: 'absolute', inset: spacing.xxl },
    failure: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
    videoControls: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      flexDirection: 'row',
      gap: spacing.sm,
    },
    cornerBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
  });
