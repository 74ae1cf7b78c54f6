import React from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { useUpdateItems } from '../../../hooks/closet/useItemActions';
import { MAX_BRAND_LENGTH, MAX_SIZE_LENGTH, type Item } from '../../../types/records';
import { parsePrice } from '../../../utils/closet/prices';
import { formatEditableAmount, formatMoney } from '../../../utils/regionalFormats';
import { GuardedEditRow } from '../../components/GuardedEditRow';
import { ColorField } from './ColorField';
import { SeasonAndTagFields } from './SeasonAndTagFields';

const MIXED_LABEL = 'Mixed';

/** Returns the value that all of `values` have, or undefined when they differ. */
function findSharedValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

interface SharedItemFieldsProps {
  items: Item[];
}

/** The fields that can be set on one item or on several. Each edit is saved at once. */
export const SharedItemFields: React.FC<SharedItemFieldsProps> = ({ items }) => {
  const updateItems = useUpdateItems(items);
  const secondColor = findSharedValue(items.map((item) => item.secondColor ?? null));
  const brand = findSharedValue(items.map((item) => item.brand ?? ''));
  const size = findSharedValue(items.map((item) => item.size ?? ''));
  const price = findSharedValue(items.map((item) => item.price));
  const hasPrice = typeof price === 'number';

  const savePrice = (text: string): void => {
    const { price: newPrice } = parsePrice(text);
    if (newPrice !== undefined) updateItems({ price: newPrice });
  };

  return (
    <>
      <ListGroup>
        <ColorField
          label="2nd colour"
          value={secondColor === undefined ? MIXED_LABEL : secondColor}
          onChange={(colorName) => updateItems({ secondColor: colorName })}
        />
        <GuardedEditRow
          label="Brand"
          value={brand ?? ''}
          placeholder={brand === undefined ? MIXED_LABEL : 'Add the brand'}
          maxLength={MAX_BRAND_LENGTH}
          onSave={(text) => updateItems({ brand: text })}
        />
        <GuardedEditRow
          label="Size"
          value={size ?? ''}
          placeholder={size === undefined ? MIXED_LABEL : 'Add the size'}
          maxLength={MAX_SIZE_LENGTH}
          onSave={(text) => updateItems({ size: text })}
        />
        <GuardedEditRow
          label={items.length === 1 ? 'Price' : 'Price each'}
          value={hasPrice ? formatEditableAmount(price) : ''}
          displayValue={hasPrice ? formatMoney(price) : undefined}
          placeholder={price === undefined ? MIXED_LABEL : 'Add what you paid'}
          inputMode="decimal"
          getValidationError={(text) => parsePrice(text).errorMessage}
          onSave={savePrice}
        />
      </ListGroup>
      <SeasonAndTagFields items={items} />
    </>
  );
};
