import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useOutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import {
  createFilmOutfit,
  NO_WORN_OUTFIT,
  type FilmOutfit,
} from '../../../utils/diary/wornOutfits';
import { OutfitComposer } from '../../dressUp/components/OutfitComposer';
import { OutfitPickerGrid } from './OutfitPickerGrid';

interface FilmOutfitSheetProps {
  isVisible: boolean;
  filmOutfit: FilmOutfit | null;
  onChange: (filmOutfit: FilmOutfit) => void;
  onClose: () => void;
}

/** Dresses a film's avatar in a saved outfit, or in items chosen on the spot. Neither costs tokens. */
export const FilmOutfitSheet: React.FC<FilmOutfitSheetProps> = ({
  isVisible,
  filmOutfit,
  onChange,
  onClose,
}) => {
  const slots = useOutfitSlots();
  const [isComposing, setIsComposing] = useState(false);

  const selectOutfit = (selectedOutfit: FilmOutfit): void => {
    onChange(selectedOutfit);
    setIsComposing(false);
    onClose();
  };
  const handleWear = (): void => {
    const { pose, expression } = slots.figure;
    const wornOutfit = { ...NO_WORN_OUTFIT, itemIds: slots.itemIds };
    selectOutfit({ wornOutfit, pose, expression, garments: null });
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
          <Button
            variant="secondary"
            icon="color-wand"
            label="Dress on the spot"
            onPress={() => setIsComposing(true)}
          />
        }
      >
        <OutfitPickerGrid
          selectedOutfitId={filmOutfit?.wornOutfit.outfitId ?? null}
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
