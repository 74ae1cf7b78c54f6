import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Icon } from '../../../components/Icon';
import { TokenAmount } from '../../../components/TokenAmount';
import { THEMES } from '../../../constants/theme';
import { HOLD_DELAY_MS, type SnapShutterControls } from '../../../hooks/diary/useSnapShutter';
import { MAX_VIDEO_DURATION_MS } from '../../../utils/snapMedia';
import { Shutter } from '../../components/camera/Shutter';

/** A finger can drift this far from the shutter without ending the recording. */
const HOLD_RETENTION_OFFSET = 240;
const ACCESSIBILITY_ACTIONS = [{ name: 'recordVideo', label: 'Record video' }];

interface NormalShutterProps {
  controls: SnapShutterControls;
  isCameraReady: boolean;
}

/** A tap takes a photo and a hold records. A screen reader's action records until the next tap. */
export const NormalShutter: React.FC<NormalShutterProps> = ({ controls, isCameraReady }) => (
  <Shutter
    label={controls.isRecording ? 'Stop recording' : 'Take snap'}
    isDisabled={!isCameraReady}
    progressDurationMs={controls.isRecording ? MAX_VIDEO_DURATION_MS : undefined}
    delayLongPress={HOLD_DELAY_MS}
    pressRetentionOffset={HOLD_RETENTION_OFFSET}
    accessibilityActions={ACCESSIBILITY_ACTIONS}
    onAccessibilityAction={controls.startRecording}
    onPress={controls.isRecording ? controls.stopRecording : controls.takePhoto}
    onLongPress={controls.startRecording}
    onPressOut={controls.stopRecording}
  >
    {controls.isRecording && <View style={styles.stopSymbol} />}
  </Shutter>
);

interface FilmShutterProps {
  isDisabled: boolean;
  onPress: () => void;
}

export const FilmShutter: React.FC<FilmShutterProps> = ({ isDisabled, onPress }) => (
  <Shutter
    label={`Take film, ${TOKENS_PER_IMAGE} tokens`}
    isDisabled={isDisabled}
    onPress={onPress}
  >
    <View style={styles.filmDisc}>
      <Icon name="sparkles" size={22} color="onFill" />
      <TokenAmount color="onFill" maxFontSizeMultiplier={1}>
        {TOKENS_PER_IMAGE}
      </TokenAmount>
    </View>
  </Shutter>
);

const { colors, radii } = THEMES.dark;

const styles = StyleSheet.create({
  stopSymbol: { width: 26, height: 26, borderRadius: 7, backgroundColor: colors.like },
  filmDisc: {
    position: 'absolute',
    inset: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.ai,
  },
});
