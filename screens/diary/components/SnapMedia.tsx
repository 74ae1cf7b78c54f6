import { useIsFocused } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { Theme, TileColor } from '../../../constants/theme';
import { useIsAppInForeground } from '../../../hooks/useIsAppInForeground';
import type { Snap } from '../../../types/records';
import { formatDuration } from '../../../utils/dateFormats';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { VideoWithControls } from '../../components/VideoWithControls';

const BACKDROP_BLUR_RADIUS = 40;

interface SnapVideoProps {
  uri: string;
  durationMs: number;
  onError: () => void;
}

const SnapVideo: React.FC<SnapVideoProps> = ({ uri, durationMs, onError }) => {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();

  return (
    <>
      <VideoWithControls
        source={{ uri }}
        isOnScreen={isFocused && isAppInForeground}
        onError={onError}
        controlsStyle={styles.videoControls}
      />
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
  /** The color behind a transparent image, which also gets a margin. */
  tileColor?: TileColor;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
}

/** Shows the media uncropped, so that the user sees everything that friends would. */
export const SnapMedia: React.FC<SnapMediaProps> = ({
  uri,
  mode,
  mediaType,
  durationMs,
  tileColor,
  style,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [hasFailed, setHasFailed] = useState(false);
  const isFilm = mode === 'aiFilm';
  const failureMessage = `We can’t open this ${mediaType}. It may be damaged.`;
  useAnnouncement(hasFailed ? failureMessage : undefined);

  const media =
    mediaType === 'video' ? (
      <SnapVideo uri={uri} durationMs={durationMs ?? 0} onError={() => setHasFailed(true)} />
    ) : (
      <View
        {...getImageAccessibilityProps(isFilm ? 'Your film' : 'Your photo')}
        style={tileColor ? styles.transparentImage : StyleSheet.absoluteFill}
      >
        {!tileColor && (
          <AppImage
            enforceEarlyResizing
            source={{ uri }}
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={styles.backdrop}
          />
        )}
        <AppImage
          source={{ uri }}
          contentFit="contain"
          // iOS otherwise decodes a 48 MP original at full size.
          enforceEarlyResizing={!isFilm && !tileColor}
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
            {failureMessage}
          </AppText>
        </View>
      ) : (
        media
      )}
      {isFilm && <Badge tone="ai" icon="sparkles" label="AI Film" style={styles.cornerBadge} />}
    </View>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', justifyContent: 'center', borderRadius: radii.card },
    backdrop: { position: 'absolute', inset: -BACKDROP_BLUR_RADIUS, opacity: 0.6 },
    transparentImage: { position: 'absolute', inset: spacing.xxl },
    failure: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
    videoControls: { top: spacing.md, left: spacing.md },
    cornerBadge: { position: 'absolute', top: spacing.md, right: spacing.md },
  });
