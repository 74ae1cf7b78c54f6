import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, DETECTION_BOX_COLORS } from '../../../constants/theme';

export function getTagColor(index: number): string {
  return DETECTION_BOX_COLORS[index % DETECTION_BOX_COLORS.length];
}

interface NumberTagProps {
  /** Shown as `index + 1`. */
  index: number;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Ties a card to its box on the photo, or to its photo in a batch. */
export const NumberTag: React.FC<NumberTagProps> = ({ index, label, style }) => (
  <View style={[styles.tag, { backgroundColor: getTagColor(index) }, style]}>
    <AppText
      variant="micro"
      color="onFill"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {label ? `${index + 1} ${label}` : index + 1}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 3, borderRadius: 6 },
});
