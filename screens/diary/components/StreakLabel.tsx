import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';

type StreakLabelProps = Pick<
  React.ComponentProps<typeof AppText>,
  'variant' | 'color' | 'children'
> & {
  style?: StyleProp<ViewStyle>;
};

/** A flame before a text. */
export const StreakLabel: React.FC<StreakLabelProps> = ({ style, ...textProps }) => (
  <View style={[styles.row, style]}>
    <Illustration name="statistic-streak" />
    <AppText
      variant="footnoteStrong"
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.text}
      {...textProps}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
