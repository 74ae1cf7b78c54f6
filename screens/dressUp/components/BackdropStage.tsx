import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Backdrop } from '../../../common/scenes/backdrops';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../../../common/scenes/sceneConfig';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { IdleSprite } from '../../../components/IdleSprite';
import { useTheme } from '../../../utils/theme';
import { BackdropScene } from './BackdropScene';

const MAX_WIDTH = 440;
/** The lowest rows of a backdrop, which contain the tallest avatar. */
const MIN_ROW_COUNT = 112;

interface BackdropStageProps {
  config: SpriteConfig;
  backdrop: Backdrop;
  label: string;
  /** Overlays. */
  children?: React.ReactNode;
}

/** A generated outfit, idling. It takes its column's free height and crops the backdrop's top. */
export const BackdropStage: React.FC<BackdropStageProps> = ({
  config,
  backdrop,
  label,
  children,
}) => {
  const { radii, spacing } = useTheme();
  const isFocused = useIsFocused();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * spacing.lg);
  const scale = Math.ceil((width / SCENE_WIDTH) * PixelRatio.get()) / PixelRatio.get();
  const heightRange = { minHeight: MIN_ROW_COUNT * scale, maxHeight: SCENE_HEIGHT * scale };

  return (
    <View style={[styles.stage, heightRange, { width, borderRadius: radii.card }]}>
      <BackdropScene backdrop={backdrop} scale={scale} style={styles.scene}>
        <IdleSprite isPaused={!isFocused} label={label} config={config} scale={scale} />
      </BackdropScene>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignSelf: 'center', alignItems: 'center', overflow: 'hidden' },
  scene: { position: 'absolute', bottom: 0 },
});
