import React, { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** The space under the caret for a field's padding and one line of its hint or error. */
const CARET_BOTTOM_MARGIN = 48;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'alwaysBounceVertical' | 'children'
> {
  /** Fixed under the content. The keyboard lifts it over the content, so it must be opaque. */
  footer?: React.ReactNode;
  /** The height at the bottom of this view that the keyboard may cover. */
  bottomInset: number;
  /** The distance from this view to the bottom of the window, such as a tab bar's height. */
  windowBottomDistance?: number;
}

/**
 * Keeps the focused input and `footer` above the keyboard. Inside a `KeyboardAvoidingView` it would
 * add the keyboard's height a second time.
 */
export const FormScrollView: React.FC<FormScrollViewProps> = ({
  footer,
  bottomInset,
  windowBottomDistance = 0,
  contentContainerStyle,
  children,
  ...scrollViewProps
}) => {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredHeight = bottomInset + windowBottomDistance;

  // The library measures the input before the keyboard opens, and a sheet moves afterwards.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        // This mode appends a spacer of the keyboard's height, by which a sheet grows.
        mode="layout"
        extraKeyboardSpace={-coveredHeight}
        bottomOffset={Math.max(0, footerHeight - bottomInset) + CARET_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, contentContainerStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredHeight }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
