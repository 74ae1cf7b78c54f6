import React, { useState } from 'react';
import { CATEGORIES } from '../../../common/category';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { SEASON_DETAILS } from '../../../constants/seasons';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import type { ClosetQuery } from '../../../utils/closet/closetQuery';
import { FilterSheet } from './FilterSheet';

function listFilterLabels(query: ClosetQuery): string[] {
  return [
    ...query.seasons.map((season) => SEASON_DETAILS[season].label),
    ...query.tags,
    query.color,
    query.isFavoriteOnly && 'Favourites',
    query.isNeverWornOnly && 'Never worn',
  ].filter((label) => typeof label === 'string');
}

function summarizeFilters([firstLabel = 'Filter', ...otherLabels]: string[]): string {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

interface ItemFilterChipsProps {
  itemList: ClosetItemList;
}

/** The chip that opens the Filter sheet, then the categories that the closet has. */
export const ItemFilterChips: React.FC<ItemFilterChipsProps> = ({ itemList }) => {
  const { allRecords, countInAllCategories, query, updateQuery } = itemList;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterLabels = listFilterLabels(query);
  const categories = CATEGORIES.filter(
    (category) =>
      category === query.category || allRecords.some((item) => item.category === category),
  );
  return (
    <>
      <ChipRow label="Filters" parentPadding={0}>
        <Chip
          role="button"
          label={summarizeFilters(filterLabels)}
          icon="options-outline"
          isSelected={filterLabels.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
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
      {isSheetOpen && <FilterSheet itemList={itemList} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
