import type { Services } from '../../../services/Services';
import { getUserKeyPrefix } from '../../../services/storage/RecordRepository';
import { getPreferencesKey } from '../../../stores/preferenceStore';
import { seedAvatar } from './seedAvatar';
import { seedItems } from './seedItems';
import { seedOutfits } from './seedOutfits';
import { seedPlanner } from './seedPlanner';
import { seedSnaps } from './seedSnaps';
import { seedStickers } from './seedStickers';

type DeviceSeedStep = (services: Services, uid: string) => Promise<void>;

/** Steps run in this order, before the sign-in. Each uses fixed IDs, so a retry duplicates nothing. */
const DEVICE_SEED_STEPS: Record<string, DeviceSeedStep> = {
  items: seedItems,
  avatar: seedAvatar,
  outfits: seedOutfits,
  snaps: seedSnaps,
  planner: seedPlanner,
  stickers: seedStickers,
  preferences: ({ keyValueStore }, uid) =>
    keyValueStore.writeValue(getPreferencesKey(uid), JSON.stringify({ lastBackupAt: Date.now() })),
};

/** Runs the steps that have not yet completed on this device for `uid`. */
export async function seedDevice(services: Services, uid: string): Promise<void> {
  // The markers share the user's prefix, so they are deleted with the user's data.
  const markerPrefix = `${getUserKeyPrefix(uid)}demoSeedSteps/`;
  const markerKeys = await services.keyValueStore.listKeys(markerPrefix);
  for (const [stepName, runStep] of Object.entries(DEVICE_SEED_STEPS)) {
    if (markerKeys.includes(markerPrefix + stepName)) continue;
    await runStep(services, uid);
    await services.keyValueStore.writeValue(markerPrefix + stepName, 'true');
  }
}
