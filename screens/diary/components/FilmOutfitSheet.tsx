import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useOutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import type { WornOutfit } from '../../../types/records';
import {
  createFilmOutfit,
  NO_WORN_OUTFIT,
  type FilmOutfit,
} from '../../../utils/diary/wornOutfits';
import { OutfitComposer } from '../../dressUp/components/OutfitComposer';
import { OutfitPickerGrid } from './OutfitPickerGrid';

interface FilmOutfitSheetProps {
  isVisible: boolean;
  /** Null for the clothes of the photo, here and in `onChange`. */
  wornOutfit: WornOutfit | null;
  /** False once it is known that the photo's clothes cannot be worn. */
  canWearPhoto?: boolean;
  onChange: (filmOutfit: FilmOutfit | null) => void;
  onClose: () => void;
}

/** Dresses a film's avatar from the photo, a saved outfit or items. None costs tokens. */
export const FilmOutfitSheet: React.FC<FilmOutfitSheetProps> = ({
  isVisible,
  wornOutfit,
  canWearPhoto = true,
  onChange,
  onClose,
}) => {
  const slots = useOutfitSlots();
  const [isComposing, setIsComposing] = useState(false);

  const selectOutfit = (selectedOutfit: FilmOutfit | null): void => {
    onChange(selectedOutfit);
    setIsComposing(false);
    onClose();
  };
  const handleWear = (): void => {
    const { pose, expression } = slots.figure;
    const wornItems = { ...NO_WORN_OUTFIT, itemIds: slots.itemIds };
    selectOutfit({ wornOutfit: wornItems, pose, expression, garments: null });
  };

  return (
    <>
      <Sheet
        hasTitleBar
        layout="list"
        label="Pick your outfit"
        isVisible={isVisible && !isComposing}
        onClose={onClose}
        footer={
          <>
            {canWearPhoto && wornOutfit && (
              <Button
                variant="secondary"
                icon="camera"
                label="Wear what’s in the photo"
                onPress={() => selectOutfit(null)}
              />
            )}
            <Button
              variant="secondary"
              icon="color-wand"
              label="Dress on the spot"
              onPress={() => setIsComposing(true)}
            />
          </>
        }
      >
        <OutfitPickerGrid
          selectedOutfitId={wornOutfit?.outfitId ?? null}
          emptyMessage="Dress on the spot. It’s part of the film’s price."
          onSelect={(outfit) => selectOutfit(createFilmOutfit(outfit))}
        />
      </Sheet>
      <Sheet
        hasTitleBar
        label="Dress on the spot"
        isVisible={isVisible && isComposing}
        onClose={() => setIsComposing(false)}
        footer={<Button label="Wear this" onPress={handleWear} />}
      >
        <OutfitComposer slots={slots} />
      </Sheet>
    </>
  );
};
