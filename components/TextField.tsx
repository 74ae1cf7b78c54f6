import React, { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';

interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  /** Shown under the field while there is no `error`. */
  hint?: React.ReactNode;
  error?: string | null;
  icon?: IconName;
  prefix?: string;
  rightAccessory?: React.ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  isPill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const TextField: React.FC<TextFieldProps> = ({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  icon,
  prefix,
  rightAccessory,
  isPassword = false,
  isPill = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="footnoteStrong">
          {label}
          {isOptional && (
            <AppText variant="footnote" color="textSecondary">
              {' (optional)'}
            </AppText>
          )}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          isPill && styles.pill,
          (isFocused || Boolean(error)) && styles.highlighted,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {prefix ? (
          <AppText variant="headline" color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          {...(isPassword && {
            autoCapitalize: 'none',
            autoCorrect: false,
            secureTextEntry: !isRevealed,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {rightAccessory}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      {error ? (
        <InlineMessage message={error} isPlain />
      ) : typeof hint === 'string' ? (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      ) : (
        hint
      )}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: 6 },
    field: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: 1,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    pill: { borderRadius: radii.pill },
    // The padding shrinks by the added border width, so the text does not move.
    highlighted: {
      borderWidth: 2,
      paddingHorizontal: 13,
      paddingVertical: 0,
      borderColor: colors.primary,
    },
    invalid: { borderColor: colors.error },
    prefix: { fontWeight: '400', marginRight: -6 },
    input: { flex: 1, alignSelf: 'stretch' },
    multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
    revealButton: { marginRight: -10 },
  });
