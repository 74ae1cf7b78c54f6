import type { Firestore } from 'firebase-admin/firestore';
import {
  compareFeedOrder,
  FEED_ORDER_FIELDS,
  getSnapTime,
  RECENT_SNAP_COUNT,
} from '../../../../common/feedOrder';
import type { SharedSnap } from '../../../../common/social';
import { getProfileReference } from '../../accounts/accountDocuments';
import type { LockedAccount } from '../../accounts/lockAccount';
import { getUserCollection } from '../socialDocuments';

/**
 * Rewrites the profile's `recentSnapTimes`. `change` is the snap that the transaction goes on to
 * write, or to delete if `sharedSnap` is null. Call it after the other reads and before any write.
 */
export async function updateRecentSnapTimes(
  firestore: Firestore,
  { transaction, reference, data }: LockedAccount,
  change?: { snapId: string; sharedSnap: SharedSnap | null },
): Promise<void> {
  const [dateField, timeField] = FEED_ORDER_FIELDS;
  const query = getUserCollection(firestore, reference.id, 'snaps')
    .orderBy(dateField, 'desc')
    .orderBy(timeField, 'desc')
    .limit(RECENT_SNAP_COUNT + 1);
  const snaps = (await transaction.get(query)).docs
    .filter(({ id }) => id !== change?.snapId)
    .map((document) => ({ ...document.data(), id: document.id }));
  if (change?.sharedSnap) snaps.push({ ...change.sharedSnap, id: change.snapId });
  const times = snaps.sort(compareFeedOrder).slice(0, RECENT_SNAP_COUNT).map(getSnapTime);
  transaction.update(getProfileReference(firestore, reference.id), {
    recentSnapTimes: data.isSuspended ? [] : times,
  });
}
