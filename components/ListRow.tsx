import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorToken, Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { SwitchIndicator } from './SwitchIndicator';
import { useIsTextLarge } from './useIsTextLarge';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Content before the title, such as a portrait. */
  leading?: React.ReactNode;
  value?: string;
  /** Content after the title. It may contain controls only in a row without `onPress`. */
  trailing?: React.ReactNode;
  onPress?: () => void;
  /** By default a pressable row has a chevron, unless it is destructive or a switch. */
  hasChevron?: boolean;
  /** Makes the row a switch in this state; `onPress` toggles it. */
  switchValue?: boolean;
  isTitleStrong?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export const ListRow: React.FC<ListRowProps> = ({
  title,
  subtitle,
  icon,
  iconColor = 'primaryText',
  leading,
  value,
  trailing,
  onPress,
  switchValue,
  isTitleStrong = false,
  isDestructive = false,
  hasChevron = onPress !== undefined && switchValue === undefined && !isDestructive,
  isBusy = false,
  isDisabled = false,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isSwitch = switchValue !== undefined;
  const rowStyle = [
    styles.row,
    subtitle !== undefined && styles.twoLineRow,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : iconColor} />}
      {leading}
      <View style={[styles.body, isTextLarge && styles.wrappingBody]}>
        <View style={[styles.texts, isTextLarge && styles.wideTexts]}>
          <AppText
            variant={isTitleStrong ? 'label' : 'body'}
            color={isDestructive ? 'error' : 'text'}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textSecondary" style={!isTextLarge && styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {isSwitch && <SwitchIndicator isOn={switchValue} />}
      {hasChevron && !isBusy && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <PressableScale
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={switchValue}
      aria-busy={isBusy}
      haptic={isSwitch ? 'selection' : 'light'}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    twoLineRow: { minHeight: 64 },
    disabled: { opacity: 0.5 },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
    // With large text, a value or trailing content moves under the title unless it is narrow.
    wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
    texts: { flex: 1, gap: 2 },
    wideTexts: { minWidth: '70%' },
    value: { maxWidth: '55%', textAlign: 'right' },
  });
