import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Sheet } from './Sheet';

export interface SheetOption<Value extends string> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** Content before the label, such as a category icon or a swatch. */
  leading?: React.ReactNode;
}

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  /** Called with the pressed option, after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list: one press chooses an option and closes the sheet. */
export function OptionSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): React.ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Sheet isVisible={isVisible} label={title} hasTitleBar onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primaryText' : 'text';
          return (
            <PressableScale
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {option.icon && <Icon name={option.icon} size={22} color={color} />}
              {option.leading}
              <View style={styles.texts}>
                <AppText variant={isSelected ? 'label' : 'body'} color={color}>
                  {option.label}
                </AppText>
                {option.subtitle ? (
                  <AppText variant="footnote" color="textSecondary">
                    {option.subtitle}
                  </AppText>
                ) : null}
              </View>
              {isSelected && <Icon name="checkmark" size={20} color={color} />}
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    option: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.tile,
    },
    selectedOption: { backgroundColor: colors.primaryTint },
    texts: { flex: 1 },
  });
