import React, { type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

interface HiddenCaptureViewProps {
  viewRef: RefObject<View | null>;
  onLayout?: () => void;
  /** Draw one device pixel per captured pixel: Android captures at the screen's density. */
  children: React.ReactNode;
}

/** Lays `children` out for a capture of `viewRef`, clipped so that the screen shows none of it. */
export const HiddenCaptureView: React.FC<HiddenCaptureViewProps> = ({
  viewRef,
  onLayout,
  children,
}) => (
  <View aria-hidden style={styles.clip}>
    <View
      ref={viewRef}
      testID="hidden-capture"
      collapsable={false}
      onLayout={onLayout}
      style={styles.content}
    >
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  content: { position: 'absolute' },
});
