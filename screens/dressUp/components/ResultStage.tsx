import React, { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { Illustration } from '../../../components/Illustration';
import { SpriteView } from '../../../components/SpriteView';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { FittedStage } from './FittedStage';

const FADE_DURATION_MS = 250;
/** In art pixels. */
const BOUNCE_HEIGHT = 2;
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_DURATION_MS };
const BLINK_TWICE = {
  animationName: { '50%': { opacity: 0 } },
  animationDuration: 400,
  animationDelay: FADE_DURATION_MS,
  animationIterationCount: 2,
};
const SPARKLES = [
  { position: { right: '9%', top: '10%' }, scaleOffset: 0 },
  { position: { right: '3%', top: '30%' }, scaleOffset: -1 },
  { position: { right: '6%', top: '50%' }, scaleOffset: -1 },
] as const;

interface ResultStageProps {
  variant: 'lilac' | 'pink';
  label: string;
  config: SpriteConfig;
  /** Controls, laid out in the stage's box. */
  children?: React.ReactNode;
}

/** Reveals a paid result: the sprite fades in and hops, and the sparkles blink. */
export const ResultStage: React.FC<ResultStageProps> = ({ variant, label, config, children }) => {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(label);
  useEffect(() => haptics.playEffect('success'), [haptics]);

  const renderSprite = (scale: number): React.ReactNode => {
    const hop = {
      animationName: { '50%': { transform: [{ translateY: -BOUNCE_HEIGHT * scale }] } },
      animationDuration: 300,
      animationDelay: FADE_DURATION_MS,
    };
    return (
      <Animated.View style={FADE_IN}>
        <Animated.View style={!isMotionReduced && hop}>
          <SpriteView label={label} config={config} scale={scale} />
        </Animated.View>
      </Animated.View>
    );
  };
  const renderSparkles = (scale: number): React.ReactNode =>
    SPARKLES.map(({ position, scaleOffset }) => (
      <Animated.View
        key={position.top}
        style={[styles.sparkle, position, !isMotionReduced && BLINK_TWICE]}
      >
        <Illustration name="sparkle" scale={scale + scaleOffset} />
      </Animated.View>
    ));

  return (
    <FittedStage
      hasProps
      variant={variant}
      maxScale={4}
      renderSprite={renderSprite}
      renderOverlay={(scale) => (
        <>
          {renderSparkles(scale)}
          {children}
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({ sparkle: { position: 'absolute' } });
