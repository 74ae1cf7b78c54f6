import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken, Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { FormScrollView } from './FormScrollView';
import { TAB_BAR_HEIGHT } from './TabBar';

interface ScreenProps {
  header?: React.ReactNode;
  /** Fixed under the header, inside the screen margin. */
  banner?: React.ReactNode;
  /** Fixed at the bottom, above the keyboard. Its children form a column. */
  footer?: React.ReactNode;
  /** Draws the footer as a bar with a surface color and a top border. */
  hasFooterBar?: boolean;
  isScrollable?: boolean;
  /** The tab bar covers the bottom inset, and its centre button overlaps the screen. */
  isTabScreen?: boolean;
  /** False removes the content's margin and gap, for lists and full-width content. */
  isPadded?: boolean;
  /** False lets the content extend under the status bar. */
  hasTopInset?: boolean;
  background?: ColorToken;
  contentStyle?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

export const Screen: React.FC<ScreenProps> = ({
  header,
  banner,
  footer,
  hasFooterBar = false,
  isScrollable = false,
  isTabScreen = false,
  isPadded = true,
  hasTopInset = true,
  background = 'background',
  contentStyle,
  children,
}) => {
  const { colors, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const endPadding = bottomInset + (isTabScreen ? spacing.xl : spacing.md);
  const contentEndPadding = isScrollable ? endPadding : bottomInset;
  const contentStyles = [
    isPadded && styles.padded,
    { paddingBottom: footer ? spacing.xs : contentEndPadding },
    contentStyle,
  ];
  const footerView = footer ? (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors[background], paddingBottom: endPadding },
        hasFooterBar && styles.footerBar,
      ]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingTop: hasTopInset ? insets.top : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      {isScrollable ? (
        <FormScrollView
          footer={footerView}
          bottomInset={bottomInset}
          windowBottomDistance={isTabScreen ? TAB_BAR_HEIGHT + insets.bottom : 0}
          style={styles.fill}
          contentContainerStyle={contentStyles}
        >
          {children}
        </FormScrollView>
      ) : (
        // The negative offset lets the keyboard cover the bottom inset.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[styles.fill, contentStyles]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
    banner: { paddingHorizontal: spacing.lg },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xs },
    footerBar: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
