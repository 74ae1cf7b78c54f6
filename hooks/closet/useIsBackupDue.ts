import { useState } from 'react';
import { createDayOutfitStore, createTripStore } from '../../stores/plannerStores';
import { isBackupDue } from '../../utils/closet/isBackupDue';
import { usePreferences } from '../usePreferences';
import { useItems, useOutfits, useRecords, useSnaps } from '../useRecords';

/** False until the preferences are loaded. */
export function useIsBackupDue(): boolean {
  const preferences = usePreferences();
  const [mountedAt] = useState(Date.now);
  const collections = [
    useItems(),
    useOutfits(),
    useSnaps(),
    useRecords(createDayOutfitStore),
    useRecords(createTripStore),
  ];
  return (
    preferences.isLoaded &&
    collections.some(({ records }) => isBackupDue(records, preferences, mountedAt))
  );
}
