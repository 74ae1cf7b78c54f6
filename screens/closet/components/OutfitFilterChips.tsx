import React from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { ClosetList } from '../../../hooks/closet/useClosetLists';
import type { Outfit } from '../../../types/records';
import { isGenerated } from '../../../utils/outfitKinds';

const KIND_OPTIONS = [
  { kind: 'generated', label: 'Generated' },
  { kind: 'combination', label: 'Combinations' },
] as const;

interface OutfitFilterChipsProps {
  outfitList: ClosetList<Outfit>;
}

/** Offers only the filters that would change the list, and the active one. */
export const OutfitFilterChips: React.FC<OutfitFilterChipsProps> = ({ outfitList }) => {
  const { allRecords, query, updateQuery } = outfitList;
  const { isFavoriteOnly, outfitKind } = query;
  const hasFavorites = isFavoriteOnly || allRecords.some((outfit) => outfit.isFavorite);
  const hasKinds = outfitKind !== null || new Set(allRecords.map(isGenerated)).size > 1;

  if (!hasFavorites && !hasKinds) return null;
  return (
    <ChipRow label="Filters" parentPadding={0}>
      <Chip
        label={`All ${allRecords.length}`}
        isSelected={!isFavoriteOnly && outfitKind === null}
        onPress={() => updateQuery({ isFavoriteOnly: false, outfitKind: null })}
      />
      {hasFavorites && (
        <Chip
          label="Favourites"
          icon={isFavoriteOnly ? 'heart' : 'heart-outline'}
          isSelected={isFavoriteOnly}
          onPress={() => updateQuery({ isFavoriteOnly: true, outfitKind: null })}
        />
      )}
      {hasKinds &&
        KIND_OPTIONS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            isSelected={kind === outfitKind}
            onPress={() => updateQuery({ isFavoriteOnly: false, outfitKind: kind })}
          />
        ))}
    </ChipRow>
  );
};
