import React from 'react';
import { CATEGORIES } from '../../../common/category';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import { filterItems } from '../../../utils/closet/closetQuery';

interface ItemFilterChipsProps {
  itemList: ClosetItemList;
}

/** The active color filter, then the categories that the closet has. */
export const ItemFilterChips: React.FC<ItemFilterChipsProps> = ({ itemList }) => {
  const { allRecords, query, updateQuery } = itemList;
  const categories = CATEGORIES.filter(
    (category) =>
      category === query.category || allRecords.some((item) => item.category === category),
  );
  const countInAllCategories = filterItems(allRecords, { ...query, category: null }).length;
  return (
    <ChipRow label="Filters" parentPadding={0}>
      {query.color !== null && (
        <Chip
          role="checkbox"
          label={query.color}
          icon="close"
          isSelected
          onPress={() => updateQuery({ color: null })}
        />
      )}
      <Chip
        label={`All ${countInAllCategories}`}
        isSelected={query.category === null}
        onPress={() => updateQuery({ category: null })}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_DETAILS[category].pluralLabel}
          illustration={CATEGORY_DETAILS[category].illustration}
          isSelected={query.category === category}
          onPress={() => updateQuery({ category })}
        />
      ))}
    </ChipRow>
  );
};
