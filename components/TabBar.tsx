import React from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export const TAB_BAR_HEIGHT = 49;
const CENTER_BUTTON_SIZE = 56;
const CENTER_BUTTON_RISE = 12;
// iOS has no trait for the roles `tab` and `tablist`, and Android rejects `tabbar`.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export interface TabItem {
  label: string;
  /** The filled icon; its outline form is shown while the tab is not selected. */
  icon: Extract<IconName, 'shirt' | 'color-wand' | 'sunny' | 'person-circle'>;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

interface TabBarProps {
  /** The first half, rounded up, lies left of the centre button. */
  tabs: readonly TabItem[];
  /** The accessible name of the centre button. */
  addLabel: string;
  onAddPress: () => void;
}

export const TabBar: React.FC<TabBarProps> = ({ tabs, addLabel, onAddPress }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const leftTabCount = Math.ceil(tabs.length / 2);

  const renderTab = ({
    label,
    icon,
    isSelected,
    badgeCount = 0,
    onPress,
  }: TabItem): React.ReactElement => {
    const color = isSelected ? 'primaryText' : 'textSecondary';
    return (
      <PressableScale
        key={label}
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        haptic="selection"
        onPress={onPress}
        style={styles.tab}
      >
        <View>
          <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <AppText
          variant="micro"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {label}
        </AppText>
      </PressableScale>
    );
  };

  return (
    <View style={styles.container}>
      <View {...BAR_ROLE_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={styles.half}>{tabs.slice(0, leftTabCount).map(renderTab)}</View>
        <View style={styles.half}>{tabs.slice(leftTabCount).map(renderTab)}</View>
      </View>
      <PressableScale
        aria-label={addLabel}
        haptic="medium"
        onPress={onAddPress}
        style={styles.centerButton}
      >
        <Icon name="add" size={32} color="onFill" />
      </PressableScale>
    </View>
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    // The container overlaps the screen and contains the whole centre button, because Android
    // does not reliably deliver touches outside a parent's bounds.
    container: {
      marginTop: -CENTER_BUTTON_RISE,
      paddingTop: CENTER_BUTTON_RISE,
      pointerEvents: 'box-none',
    },
    bar: {
      flexDirection: 'row',
      gap: CENTER_BUTTON_SIZE + spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    half: { flex: 1, flexDirection: 'row' },
    tab: {
      flex: 1,
      minHeight: TAB_BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
    },
    badge: { position: 'absolute', top: -3, left: spacing.lg },
    centerButton: {
      position: 'absolute',
      top: 0,
      alignSelf: 'center',
      width: CENTER_BUTTON_SIZE,
      height: CENTER_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      ...shadow,
    },
  });
