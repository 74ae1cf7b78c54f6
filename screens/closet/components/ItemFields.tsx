import React, { useState } from 'react';
import { CATEGORIES } from '../../../common/category';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { OptionSheet } from '../../../components/OptionSheet';
import { SelectRow } from '../../../components/SelectRow';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { useUpdateItems } from '../../../hooks/closet/useItemActions';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Item } from '../../../types/records';
import { getNameError } from '../../../utils/closet/closetTexts';
import { GuardedEditRow } from '../../components/GuardedEditRow';
import { ColorField } from './ColorField';
import { SharedItemFields } from './SharedItemFields';

const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_DETAILS[category].label,
  leading: <Illustration name={CATEGORY_DETAILS[category].illustration} />,
}));

interface ItemFieldsProps {
  item: Item;
}

/** The editable fields of an item. Each edit is saved at once. */
export const ItemFields: React.FC<ItemFieldsProps> = ({ item }) => {
  const updateItem = useUpdateItems([item]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label: categoryLabel, illustration } = CATEGORY_DETAILS[item.category];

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
          onPress={() => setIsPickerOpen(true)}
        />
        <ColorField
          label="Colour"
          value={item.colour}
          onChange={(colour) => updateItem({ colour })}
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
      <SharedItemFields items={[item]} />
      <OptionSheet
        isVisible={isPickerOpen}
        title="Category"
        options={CATEGORY_OPTIONS}
        value={item.category}
        onSelect={(category) => updateItem({ category })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};
