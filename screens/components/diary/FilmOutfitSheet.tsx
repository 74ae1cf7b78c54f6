import React from 'react';
import { Sheet } from '../../../components/Sheet';
import { createFilmOutfit, type FilmOutfit } from '../../../utils/diary/wornOutfits';
import { OutfitPickerGrid } from './OutfitPickerGrid';

interface FilmOutfitSheetProps {
  isVisible: boolean;
  filmOutfit: FilmOutfit | null;
  onChange: (filmOutfit: FilmOutfit) => void;
  onClose: () => void;
}

export const FilmOutfitSheet: React.FC<FilmOutfitSheetProps> = ({
  isVisible,
  filmOutfit,
  onChange,
  onClose,
}) => (
  <Sheet hasTitleBar layout="list" label="Pick your outfit" isVisible={isVisible} onClose={onClose}>
    <OutfitPickerGrid
      selectedOutfitId={filmOutfit?.wornOutfit.outfitId ?? null}
      emptyMessage="Make one in Dress-Up first."
      onSelect={(outfit) => {
        onChange(createFilmOutfit(outfit));
        onClose();
      }}
    />
  </Sheet>
);
