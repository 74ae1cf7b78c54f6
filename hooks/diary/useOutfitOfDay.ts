import type { Outfit } from '../../types/records';
import { useOutfits } from '../useRecords';
import { useSnapsByDate } from './useSnapsByDate';

/** The saved outfit of the latest snap of `date` that has one. */
export function useOutfitOfDay(date: string): Outfit | null {
  const { records: outfits } = useOutfits();
  const snaps = useSnapsByDate().get(date) ?? [];
  return snaps.flatMap(({ outfitId }) => outfits.filter(({ id }) => id === outfitId))[0] ?? null;
}
