import React from 'react';
import { StyleSheet, View } from 'react-native';
import { ITEM_COLOR_NAMES, ITEM_COLORS } from '../../../common/itemColors';
import { AppText } from '../../../components/AppText';
import { ColorSwatchPicker, type SwatchOption } from '../../../components/ColorSwatchPicker';
import { TextField } from '../../../components/TextField';
import type { Theme } from '../../../constants/theme';
import { MAX_NAME_LENGTH } from '../../../types/records';
import { getDefaultName, type ItemDetails } from '../../../utils/itemDetails';
import { useThemedStyles } from '../../../utils/theme';
import { CategoryChips } from './CategoryChips';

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
      <CategoryChips
        label="Category"
        value={details.category}
        onChange={(category) => onChange({ category })}
      />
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
  });
