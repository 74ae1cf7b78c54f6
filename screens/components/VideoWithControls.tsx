import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import type { Theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { MediaSource } from '../../services/Video';
import { useThemedStyles } from '../../utils/theme';

interface VideoWithControlsProps {
  source: MediaSource;
  /** The video plays only while this is true. */
  isOnScreen: boolean;
  onError: () => void;
  /** The offsets of the pause and sound buttons from the parent's edges. */
  controlsStyle: StyleProp<ViewStyle>;
}

/** A looping video that fits its parent and starts muted. Under Reduce Motion it starts paused. */
export const VideoWithControls: React.FC<VideoWithControlsProps> = ({
  source,
  isOnScreen,
  onError,
  controlsStyle,
}) => {
  const { video } = useServices();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const [isMuted, setIsMuted] = useState(true);

  return (
    <>
      <video.Player
        source={source}
        isPlaying={isOnScreen && !isPaused}
        isMuted={isMuted}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.controls, controlsStyle]}>
        <IconButton
          variant="overlay"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play video' : 'Pause video'}
          onPress={() => setIsPaused(!isPaused)}
        />
        <IconButton
          variant="overlay"
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={isMuted ? 'Turn sound on' : 'Turn sound off'}
          onPress={() => setIsMuted(!isMuted)}
        />
      </View>
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ controls: { position: 'absolute', flexDirection: 'row', gap: spacing.sm } });
