import React from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Both sides reserve this width while the title fits, which centres the title. */
const SIDE_WIDTH = 104;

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
  const isLarge = variant === 'large';
  const isCentered = !isLarge && !titleContent;
  return (
    <View style={styles.header}>
      <View style={isCentered && styles.shrinkingSide}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <View style={[styles.title, isLarge && styles.largeTitle]}>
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
      <View
        style={[styles.actions, isCentered && (children ? styles.fixedSide : styles.shrinkingSide)]}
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
      paddingLeft: spacing.xs,
      paddingRight: spacing.sm,
    },
    shrinkingSide: { width: SIDE_WIDTH, minWidth: MIN_TOUCH_TARGET, flexShrink: 1000 },
    fixedSide: { minWidth: SIDE_WIDTH - spacing.xs },
    title: { flexGrow: 1, flexShrink: 1 },
    largeTitle: { paddingLeft: spacing.md },
    actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  });
