import { createAvatarStore } from '../stores/recordStores';
import { combineLoadStates } from './combineLoadStates';
import { useAccount } from './useAccount';
import { usePreferences } from './usePreferences';
import { useItems, useOutfits, useRecords } from './useRecords';

const STARTER_ITEM_COUNT = 3;

export type GettingStartedStep = 'trial' | 'avatar' | 'items' | 'outfit';

interface GettingStarted {
  doneByStep: Record<GettingStartedStep, boolean>;
  dismissCard: () => void;
}

/** Null while its records load, and once every step is done or the user has closed it. */
export function useGettingStarted(): GettingStarted | null {
  const { account } = useAccount();
  const items = useItems();
  const outfits = useOutfits();
  const avatars = useRecords(createAvatarStore);
  const { isLoaded, isGettingStartedDismissed, updatePreferences } = usePreferences();
  const doneByStep = {
    trial: account.trialUsed || account.planTier !== 'none',
    avatar: avatars.records.length > 0,
    items: items.records.length >= STARTER_ITEM_COUNT,
    outfit: outfits.records.length > 0,
  };
  const isReady = isLoaded && combineLoadStates([items, outfits, avatars]).status === 'ready';
  if (!isReady || isGettingStartedDismissed || Object.values(doneByStep).every(Boolean))
    return null;
  return { doneByStep, dismissCard: () => updatePreferences({ isGettingStartedDismissed: true }) };
}
