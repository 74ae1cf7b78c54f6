import React, { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FadeInView } from './FadeInView';

const REVEAL_DELAY_MS = 200;

interface DelayedRevealProps {
  /** The accessible name of the loading state. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** Shows a loading placeholder after a delay, so that a fast load does not flash it. */
export const DelayedReveal: React.FC<DelayedRevealProps> = ({
  label = 'Loading',
  style,
  children,
}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isRevealed ? (
    <FadeInView accessible role="progressbar" aria-label={label} style={style}>
      {children}
    </FadeInView>
  ) : null;
};
