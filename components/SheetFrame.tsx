import React, { useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

const SLIDE_DURATION_MS = 280;
const DISMISS_DRAG_DISTANCE = 80;

export interface SheetFrameProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Shows `label` as a title with a close button. */
  hasTitleBar?: boolean;
  onClose: () => void;
  /** False ignores the scrim, the drag gesture and Android's back button. */
  isDismissible?: boolean;
  /** `scroll` fits and scrolls the content. `list` is a tall sheet for a list that scrolls itself. */
  layout?: 'scroll' | 'list';
  /** Fixed under the content, above the keyboard. */
  footer?: React.ReactNode;
  children?: React.ReactNode;
}

interface PresentationProps {
  isOpen: boolean;
  /** True for the topmost open sheet, which alone receives input. */
  isActive: boolean;
  onExited: () => void;
}

/** The scrim and panel that `SheetHost` renders for each sheet. */
export const SheetFrame: React.FC<SheetFrameProps & PresentationProps> = ({
  label,
  hasTitleBar = false,
  onClose,
  isDismissible = true,
  layout = 'scroll',
  footer,
  children,
  isOpen,
  isActive,
  onExited,
}) => {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  useAnnouncement(label);

  const dismissSheet = (): void => {
    if (isDismissible) {
      onClose();
    }
  };

  const handleExited = useEffectEvent(onExited);
  useEffect(() => {
    openProgress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!isOpen) {
      const timeoutId = setTimeout(() => handleExited(), SLIDE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isOpen, openProgress]);

  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });
  useEffect(() => {
    if (isActive && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, [isActive]);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .activeOffsetY(spacing.sm)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideDistance = isMotionReduced ? 0 : (1 - openProgress.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? openProgress.get() : 1,
      transform: [{ translateY: slideDistance + dragDistance.get() }],
    };
  });

  const footerView = (
    <View style={[styles.footerArea, { paddingBottom: insets.bottom + spacing.md }]}>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isActive}
      aria-hidden={!isActive}
      onAccessibilityEscape={dismissSheet}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      {/* In the scroll layout, FormScrollView avoids the keyboard. */}
      <KeyboardAvoidingView
        enabled={layout === 'list'}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="sheet-scrim"
          onPress={dismissSheet}
          style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_TARGET }]}
        />
        <Animated.View style={[styles.panel, layout === 'list' && styles.listPanel, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, !isDismissible && styles.hidden]} />
              {hasTitleBar && (
                <View style={styles.titleBar}>
                  <AppText
                    role="heading"
                    variant="title"
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    style={styles.fill}
                  >
                    {label}
                  </AppText>
                  <IconButton
                    icon="close"
                    label="Close"
                    isDisabled={!isDismissible}
                    onPress={onClose}
                  />
                </View>
              )}
            </View>
          </GestureDetector>
          {layout === 'list' ? (
            <>
              <View style={[styles.fill, styles.content]}>{children}</View>
              {footerView}
            </>
          ) : (
            <FormScrollView
              footer={footerView}
              bottomInset={insets.bottom}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    hidden: { opacity: 0 },
    inactive: { pointerEvents: 'none' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    dismissArea: { flexGrow: 1 },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    listPanel: { height: '75%' },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    titleBar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.xl,
      paddingRight: spacing.sm,
    },
    content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, gap: spacing.md },
    footerArea: { backgroundColor: colors.surface },
    footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, gap: spacing.xs },
  });
