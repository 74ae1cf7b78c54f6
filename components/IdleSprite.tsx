import React, { useEffect, useState } from 'react';
import Animated, { steps, useReducedMotion } from 'react-native-reanimated';
import { snapToDevicePixels } from './pixelScale';
import { SpriteView, type SpriteViewProps } from './SpriteView';

const BOB_DURATION_MS = 1800;
const BLINK_INTERVAL_MS = 4000;
const BLINK_DURATION_MS = 140;

interface IdleSpriteProps extends Omit<SpriteViewProps, 'isBlinking' | 'crop'> {
  /** Stops the motion, as on a screen that another one covers. */
  isPaused: boolean;
}

function useIsBlinking(isEnabled: boolean): boolean {
  const [isBlinking, setIsBlinking] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const timeout = setTimeout(
      () => setIsBlinking(!isBlinking),
      isBlinking ? BLINK_DURATION_MS : BLINK_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isEnabled, isBlinking]);
  return isEnabled && isBlinking;
}

/** A sprite that bobs by one pixel and blinks, unless Reduce Motion is on. */
export const IdleSprite: React.FC<IdleSpriteProps> = ({ isPaused, style, ...spriteProps }) => {
  const isMoving = !useReducedMotion() && !isPaused;
  const isBlinking = useIsBlinking(isMoving);
  const bob = {
    animationName: {
      '50%': { transform: [{ translateY: -snapToDevicePixels(spriteProps.scale) }] },
    },
    animationDuration: BOB_DURATION_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: steps(1),
  } as const;
  return (
    <Animated.View style={[style, isMoving && bob]}>
      <SpriteView {...spriteProps} isBlinking={isBlinking} />
    </Animated.View>
  );
};
