import React, { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PaletteColor } from '../../../common/sprite/palettes';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { CROP_SIZES, type SpriteCrop } from '../../../common/sprite/spriteCrops';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ColorSwatchPicker } from '../../../components/ColorSwatchPicker';
import { SelectableTile } from '../../../components/SelectableTile';
import { SpriteView } from '../../../components/SpriteView';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

/** A selected option up to this offset is visible on the narrowest phone without scrolling. */
const MAX_VISIBLE_OFFSET = 150;
/** How far from the start of its row a later option first appears. */
const SELECTION_INSET = 100;
const TITLE_WIDTH = 68;

interface OptionRowProps {
  title: string;
  /** The position of the selected option, as a fraction of the option count. */
  selectedPosition: number;
  children: React.ReactNode;
}

/** A title beside options that scroll sideways, at first to the selected one. */
const OptionRow: React.FC<OptionRowProps> = ({ title, selectedPosition, children }) => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const titleWidth = TITLE_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  const scrollViewRef = useRef<ScrollView>(null);

  const revealSelection = (contentWidth: number): void => {
    const offset = contentWidth * selectedPosition;
    const x = offset > MAX_VISIBLE_OFFSET ? offset - SELECTION_INSET : 0;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  };

  return (
    <View style={styles.row}>
      <AppText
        variant="footnoteStrong"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.title, { width: titleWidth }]}
      >
        {title}
      </AppText>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelection}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </View>
  );
};

interface ChoiceRowProps<Value extends string> {
  title: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** Draws each option as a sprite instead of a chip. */
  preview?: { crop: SpriteCrop; getConfig: (value: Value) => SpriteConfig; hasLabels?: boolean };
}

export function ChoiceRow<Value extends string>({
  title,
  options,
  labels,
  value,
  onChange,
  preview,
}: ChoiceRowProps<Value>): React.ReactElement {
  const styles = useThemedStyles(createStyles);

  const renderOption = (option: Value): React.ReactNode => {
    const optionProps = {
      label: labels[option],
      isSelected: option === value,
      onPress: () => onChange(option),
    };
    if (!preview) return <Chip key={option} {...optionProps} />;
    const { crop, getConfig, hasLabels } = preview;
    return (
      <SelectableTile
        key={option}
        {...optionProps}
        isLabelVisible={hasLabels}
        style={[{ minWidth: CROP_SIZES[crop].width }, hasLabels && styles.labelledTile]}
      >
        <SpriteView isDeferred config={getConfig(option)} crop={crop} scale={1} />
      </SelectableTile>
    );
  };

  return (
    <OptionRow title={title} selectedPosition={options.indexOf(value) / options.length}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(renderOption)}
      </View>
    </OptionRow>
  );
}

interface ColorRowProps {
  title: string;
  palette: readonly PaletteColor[];
  /** Offered first as "Original" when `palette` lacks it. */
  originalColor: string;
  value: string;
  onChange: (color: string) => void;
}

export const ColorRow: React.FC<ColorRowProps> = ({
  title,
  palette,
  originalColor,
  value,
  onChange,
}) => {
  const paletteOptions = palette.map(({ name, color }) => ({ value: color, label: name }));
  const options = palette.some(({ color }) => color === originalColor)
    ? paletteOptions
    : [{ value: originalColor, label: 'Original' }, ...paletteOptions];
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <OptionRow title={title} selectedPosition={selectedIndex / options.length}>
      <ColorSwatchPicker label={title} options={options} value={value} onChange={onChange} />
    </OptionRow>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
    title: { flexShrink: 0, paddingRight: spacing.sm },
    scrollContent: { paddingRight: spacing.lg },
    options: { flexDirection: 'row', gap: 6 },
    labelledTile: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  });
