import Slider from '@react-native-community/slider';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { InlineMessage } from '../../../components/InlineMessage';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { MeasurementField } from '../../../hooks/dressUp/useMeasurementField';
import { useTheme, useThemedStyles } from '../../../utils/theme';

const MAX_TEXT_LENGTH = 20;

interface MeasurementInputProps {
  field: MeasurementField;
}

/** A value with a text input and a slider. */
export const MeasurementInput: React.FC<MeasurementInputProps> = ({ field }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { measurement, unitSystem, value, text, errorMessage } = field;
  const { label, range, units, formatValue } = measurement;
  const unit = units[unitSystem];
  const valueText = `${formatValue(value, unitSystem)} ${unit}`;

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.field, errorMessage !== null && styles.invalidField]}>
          <AppTextInput
            aria-label={label}
            value={text}
            onChangeText={field.setText}
            onBlur={field.commitText}
            // Feet and inches have no unit suffix, and need the quote keys.
            keyboardType={unit ? 'decimal-pad' : 'numbers-and-punctuation'}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.input}
          />
          {unit ? (
            <AppText
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {unit}
            </AppText>
          ) : null}
        </View>
      </View>
      {errorMessage ? <InlineMessage isPlain message={errorMessage} style={styles.error} /> : null}
      <Slider
        // The native slider is no `View`, so it ignores `aria-*` props.
        accessibilityLabel={`${label} slider`}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        value={value}
        onValueChange={field.setValue}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
};

const createStyles = ({ colors, radii, spacing, typography }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
    field: {
      width: 104,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
    },
    invalidField: { borderColor: colors.error },
    input: { flex: 1, textAlign: 'right', fontWeight: typography.headline.fontWeight },
    error: { marginTop: spacing.xs },
    slider: { height: MIN_TOUCH_TARGET },
  });
