import React, { useEffect, useRef } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for a field's border and one line of its hint or error. */
const INPUT_BOTTOM_MARGIN = 32;

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'alwaysBounceVertical' | 'children'
>;

/**
 * A scroll view inside a `KeyboardAvoidingView`, which only shrinks it. Android then scrolls to the
 * focused input; iOS does not for a multiline input, so this component does.
 */
export const FormScrollView: React.FC<FormScrollViewProps> = (scrollViewProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = top + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height;
          if (minOffset > viewportRef.current.offset)
            scrollViewRef.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as React.RefObject<View>}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
    />
  );
};
