import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useOutfits } from '../../../hooks/useRecords';
import type { WornOutfit } from '../../../types/records';
import {
  createWornOutfit,
  isWornOutfitEmpty,
  NO_WORN_OUTFIT,
} from '../../../utils/diary/wornOutfits';
import { ItemPickerGrid } from './ItemPickerGrid';
import { OutfitPickerGrid } from './OutfitPickerGrid';

const SOURCE_OPTIONS = [
  { value: 'outfits', label: 'Outfits' },
  { value: 'items', label: 'Items' },
] as const;

export type OutfitSource = (typeof SOURCE_OPTIONS)[number]['value'];

interface WornOutfitSheetProps {
  isVisible: boolean;
  title?: string;
  /** By default the outfits, if there are any. */
  initialSource?: OutfitSource;
  wornOutfit: WornOutfit;
  onChange: (wornOutfit: WornOutfit) => void;
  onClose: () => void;
}

/** Chooses a saved outfit, or single items, for a snap or a day. */
export const WornOutfitSheet: React.FC<WornOutfitSheetProps> = ({
  isVisible,
  title = 'What did you wear?',
  initialSource,
  wornOutfit,
  onChange,
  onClose,
}) => {
  const hasOutfits = useOutfits().records.length > 0;
  const [chosenSource, setChosenSource] = useState(initialSource);
  const source = chosenSource ?? (hasOutfits ? 'outfits' : 'items');

  return (
    <Sheet
      hasTitleBar
      layout="list"
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Clear"
            isDisabled={isWornOutfitEmpty(wornOutfit)}
            onPress={() => onChange(NO_WORN_OUTFIT)}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <SegmentedControl
        label="Choose from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setChosenSource}
      />
      {source === 'outfits' ? (
        <OutfitPickerGrid
          selectedOutfitId={wornOutfit.outfitId}
          emptyMessage="Make one in Dress-Up, or pick single items."
          onSelect={(outfit) => {
            onChange(createWornOutfit(outfit));
            onClose();
          }}
        />
      ) : (
        <ItemPickerGrid
          selectedItemIds={wornOutfit.itemIds}
          onChange={(itemIds) => onChange({ ...NO_WORN_OUTFIT, itemIds })}
        />
      )}
    </Sheet>
  );
};
