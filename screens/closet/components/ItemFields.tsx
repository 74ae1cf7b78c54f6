import React, { useState } from 'react';
import { CATEGORIES } from '../../../common/category';
import { ITEM_COLOR_NAMES } from '../../../common/itemColors';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { OptionSheet } from '../../../components/OptionSheet';
import { SelectRow } from '../../../components/SelectRow';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { useUpdateItem } from '../../../hooks/closet/useItemActions';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Item } from '../../../types/records';
import { getNameError } from '../../../utils/closet/closetTexts';
import { formatPrice, parsePrice } from '../../../utils/closet/prices';
import { GuardedEditRow } from '../../components/GuardedEditRow';
import { ColorDot } from './ColorDot';

const NO_COLOR = 'Not set';

const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_DETAILS[category].label,
  leading: <Illustration name={CATEGORY_DETAILS[category].illustration} />,
}));

const COLOR_OPTIONS = [NO_COLOR, ...ITEM_COLOR_NAMES].map((colorName) => ({
  value: colorName,
  label: colorName,
  leading: <ColorDot colorName={colorName} />,
}));

interface ItemFieldsProps {
  item: Item;
}

/** The editable fields of an item. Each edit is saved at once. */
export const ItemFields: React.FC<ItemFieldsProps> = ({ item }) => {
  const updateItem = useUpdateItem(item.id);
  const [openPicker, setOpenPicker] = useState<'category' | 'color' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const { label: categoryLabel, illustration } = CATEGORY_DETAILS[item.category];

  const savePrice = (text: string): void => {
    const { price } = parsePrice(text);
    if (price !== undefined) updateItem({ price });
  };

  return (
    <>
      <ListGroup>
        <GuardedEditRow
          label="Name"
          value={item.name}
          maxLength={MAX_NAME_LENGTH}
          getValidationError={getNameError}
          onSave={(name) => updateItem({ name })}
        />
        <SelectRow
          label="Category"
          value={categoryLabel}
          leading={<Illustration name={illustration} />}
          onPress={() => setOpenPicker('category')}
        />
        <SelectRow
          label="Colour"
          value={item.colour ?? NO_COLOR}
          leading={<ColorDot colorName={item.colour} />}
          onPress={() => setOpenPicker('color')}
        />
        <GuardedEditRow
          label="Price"
          value={item.price === null ? '' : formatPrice(item.price)}
          placeholder="Add what you paid"
          inputMode="decimal"
          getValidationError={(text) => parsePrice(text).errorMessage}
          onSave={savePrice}
        />
        <GuardedEditRow
          label="Notes"
          value={item.notes}
          placeholder="Add a note"
          maxLength={MAX_NOTES_LENGTH}
          isMultiline
          onSave={(notes) => updateItem({ notes })}
        />
      </ListGroup>
      <OptionSheet
        isVisible={openPicker === 'category'}
        title="Category"
        options={CATEGORY_OPTIONS}
        value={item.category}
        onSelect={(category) => updateItem({ category })}
        onClose={closePicker}
      />
      <OptionSheet
        isVisible={openPicker === 'color'}
        title="Colour"
        options={COLOR_OPTIONS}
        value={item.colour ?? NO_COLOR}
        onSelect={(colorName) => updateItem({ colour: colorName === NO_COLOR ? null : colorName })}
        onClose={closePicker}
      />
    </>
  );
};
