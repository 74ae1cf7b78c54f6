import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../common/category';
import { ITEM_COLOR_NAMES, ITEM_COLORS } from '../../../common/itemColors';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ColorSwatchPicker, type SwatchOption } from '../../../components/ColorSwatchPicker';
import { TextField } from '../../../components/TextField';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import { MAX_NAME_LENGTH } from '../../../types/records';
import { getDefaultName, type ItemDetails } from '../../../utils/itemDetails';
import { useThemedStyles } from '../../../utils/theme';

const COLOR_OPTIONS: SwatchOption<string>[] = ITEM_COLOR_NAMES.map((name) => ({
  value: name,
  label: name,
  color: ITEM_COLORS[name],
}));

interface ItemDetailsFieldsProps {
  details: ItemDetails;
  onChange: (changes: Partial<ItemDetails>) => void;
}

/** A blank name is valid: the item gets the name that the placeholder shows. */
export const ItemDetailsFields: React.FC<ItemDetailsFieldsProps> = ({ details, onChange }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <TextField
        label="Name"
        value={details.name}
        placeholder={getDefaultName(details)}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) => onChange({ name })}
      />
      <View style={styles.field}>
        <AppText variant="footnoteStrong">Category</AppText>
        <View role="radiogroup" aria-label="Category" style={styles.chips}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_DETAILS[category].label}
              illustration={CATEGORY_DETAILS[category].illustration}
              isSelected={category === details.category}
              onPress={() => onChange({ category })}
            />
          ))}
        </View>
      </View>
      <View style={styles.field}>
        <AppText variant="footnoteStrong">
          {details.colour ? `Colour: ${details.colour}` : 'Colour'}
        </AppText>
        <ColorSwatchPicker
          label="Colour"
          options={COLOR_OPTIONS}
          value={details.colour}
          onChange={(colour) => onChange({ colour })}
        />
      </View>
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
