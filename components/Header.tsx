import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** `large` is the left-aligned title of a tab screen. */
  variant?: 'large' | 'centered';
  /** Replaces the title with left-aligned content. */
  titleContent?: React.ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  /** Right-hand controls. */
  children?: React.ReactNode;
}

export const Header: React.FC<HeaderProps> = ({
  title,
  variant = 'centered',
  titleContent,
  onBack,
  onClose,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_TARGET);
  const isLarge = variant === 'large';
  const isCentered = !isLarge && !titleContent;
  return (
    <View style={styles.header}>
      <View style={isCentered && styles.navigation}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <View style={[styles.middle, isLarge && styles.largeMiddle]}>
        {/* Balances the actions to centre the title, and shrinks when the title needs the space. */}
        {isCentered && <View style={[styles.spacer, { width: actionsWidth - MIN_TOUCH_TARGET }]} />}
        <View style={styles.title}>
          {titleContent}
          {title ? (
            <AppText
              role="heading"
              variant={isLarge ? 'display' : 'headline'}
              align={isCentered ? 'center' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit={isLarge}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {title}
            </AppText>
          ) : null}
        </View>
      </View>
      <View
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        style={styles.actions}
      >
        {children}
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    navigation: { minWidth: MIN_TOUCH_TARGET },
    middle: { flex: 1, flexDirection: 'row' },
    largeMiddle: { marginLeft: spacing.md },
    spacer: { flexShrink: 1 },
    title: { flexGrow: 1, maxWidth: '100%' },
    actions: {
      minWidth: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingRight: spacing.xs,
    },
  });
