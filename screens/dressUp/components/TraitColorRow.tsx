import React, { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { ColorSwatchPicker } from '../../../components/ColorSwatchPicker';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { ColorChoice } from '../../../utils/dressUp/touchUpOptions';
import { useThemedStyles } from '../../../utils/theme';

const UNSET = 'unset';
/** How many swatches precede the selected one when a row first appears. */
const LEADING_SWATCH_COUNT = 3;

interface TraitColorRowProps {
  choice: ColorChoice;
  traits: AvatarTraits;
  /** A colour of these that the palette lacks is offered as "Original". */
  originalTraits: AvatarTraits;
  /** Shows every swatch at once, on several lines. */
  isWrapped: boolean;
  onChange: (changes: Partial<AvatarTraits>) => void;
}

export const TraitColorRow: React.FC<TraitColorRowProps> = ({
  choice: { title, name, palette, unsetOption },
  traits,
  originalTraits,
  isWrapped,
  onChange,
}) => {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  const value = traits[name] ?? UNSET;
  const originalColor = originalTraits[name];
  const isOriginalUnlisted = originalColor && palette.every(({ color }) => color !== originalColor);
  const options = [
    ...(unsetOption ? [{ value: UNSET, label: unsetOption.name, color: unsetOption.color }] : []),
    ...(isOriginalUnlisted ? [{ value: originalColor, label: 'Original' }] : []),
    ...palette.map(({ name: label, color }) => ({ value: color, label })),
  ];

  const revealSelection = (): void => {
    const index = options.findIndex((option) => option.value === value) - LEADING_SWATCH_COUNT;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, index) * MIN_TOUCH_TARGET, animated: false });
  };

  const picker = (
    <ColorSwatchPicker
      label={title}
      options={options}
      value={value}
      onChange={(color) => onChange({ [name]: color === UNSET ? undefined : color })}
      style={styles.picker}
    />
  );
  if (isWrapped) return picker;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelection}
      style={styles.scrollView}
    >
      {picker}
    </ScrollView>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0 },
    picker: { paddingHorizontal: spacing.sm },
  });
