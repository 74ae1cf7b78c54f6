import { useState } from 'react';
import type { WornOutfit } from '../../types/records';
import { createFilmOutfit, type FilmOutfit } from '../../utils/diary/wornOutfits';
import { useOutfits } from '../useRecords';

/**
 * What the avatar will wear in a film: `defaultOutfit` until the user chooses. Null stands for the
 * clothes of the photo, which are also worn when `defaultOutfit` is null or empty.
 */
export function useFilmOutfit(
  defaultOutfit: WornOutfit | null,
): [FilmOutfit | null, (filmOutfit: FilmOutfit | null) => void] {
  const savedOutfit = useOutfits().records.find(({ id }) => id === defaultOutfit?.outfitId);
  const [chosenOutfit, setChosenOutfit] = useState<FilmOutfit | null>();

  function getDefault(): FilmOutfit | null {
    if (savedOutfit) return createFilmOutfit(savedOutfit);
    if (!defaultOutfit || defaultOutfit.itemIds.length === 0) return null;
    return { wornOutfit: defaultOutfit, pose: 'wave', expression: 'smile', garments: null };
  }

  return [chosenOutfit === undefined ? getDefault() : chosenOutfit, setChosenOutfit];
}
