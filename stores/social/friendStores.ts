import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  FRIENDSHIPS_PATH,
  getProfilePath,
  getUserCollectionPath,
  REPORTS_PATH,
} from '../../common/firestorePaths';
import { profileSchema, type Profile } from '../../common/profile';
import {
  blockedUserSchema,
  friendshipSchema,
  getOtherMemberId,
  reportSchema,
  type BlockedUser,
  type Friendship,
  type Report,
} from '../../common/social';
import type { Unsubscribe } from '../../types/subscription';
import { isReceivedRequest } from '../../utils/social/groupFriendships';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import { createSessionQueryStore, type SessionQueryStore } from '../queryStores';
import type { UserSession } from '../UserSession';

export function createFriendshipStore(session: UserSession): SessionQueryStore<Friendship> {
  const filter = {
    field: 'memberIds',
    operator: 'array-contains',
    value: session.user.uid,
  } as const;
  return createSessionQueryStore(
    session,
    { path: FRIENDSHIPS_PATH, filters: [filter] },
    friendshipSchema,
  );
}

export function createBlockedUserStore(session: UserSession): SessionQueryStore<BlockedUser> {
  const path = getUserCollectionPath(session.user.uid, 'blockedUsers');
  const query = { path, descendingField: 'createdAt' };
  return createSessionQueryStore(session, query, blockedUserSchema);
}

/** The reports that the user has filed. */
export function createReportStore(session: UserSession): SessionQueryStore<Report> {
  const filter = { field: 'reporterId', operator: '==', value: session.user.uid } as const;
  return createSessionQueryStore(session, { path: REPORTS_PATH, filters: [filter] }, reportSchema);
}

/** A profile is undefined while it loads, and null when it cannot be read. */
type ProfilesByUid = Record<string, Profile | null | undefined>;

/** Follows the profiles that the rules open to the user: those of friends and of requesters. */
export function createProfileStore(session: UserSession): StoreApi<ProfilesByUid> {
  const { uid } = session.user;
  const friendshipStore = session.getStore(createFriendshipStore);
  const store = createStore<ProfilesByUid>(() => ({}));
  const subscriptionsByUid = new Map<string, Unsubscribe>();

  function watchProfile(userId: string): Unsubscribe {
    return session.services.database.watchDocument(getProfilePath(userId), profileSchema, {
      onValue: (profile) => store.setState({ [userId]: profile }),
      onError() {
        subscriptionsByUid.delete(userId);
        store.setState({ [userId]: null });
      },
    });
  }

  function updateSubscriptions(): void {
    const readableIds = friendshipStore
      .getState()
      .documents.filter((entry) => entry.status === 'accepted' || isReceivedRequest(entry, uid))
      .map((friendship) => getOtherMemberId(friendship, uid));
    for (const [userId, unsubscribe] of subscriptionsByUid) {
      if (readableIds.includes(userId)) continue;
      unsubscribe();
      subscriptionsByUid.delete(userId);
    }
    for (const userId of readableIds) {
      if (!subscriptionsByUid.has(userId)) subscriptionsByUid.set(userId, watchProfile(userId));
    }
  }

  updateSubscriptions();
  session.onEnd(friendshipStore.subscribe(updateSubscriptions));
  session.onEnd(() => subscriptionsByUid.forEach((unsubscribe) => unsubscribe()));
  return store;
}

/** `id` is a friend's uid, and `publishedAt` that of the latest snap that the user has seen. */
export const feedVisitSchema = z.object({ id: z.string(), publishedAt: z.number() });

export function createFeedVisitStore(
  session: UserSession,
): RecordStore<z.infer<typeof feedVisitSchema>> {
  return createRecordStore(session, {
    name: 'feedVisits',
    schema: feedVisitSchema,
    getFilePaths: () => [],
  });
}

/** Records that the user has seen the snaps that `friendId` published up to `publishedAt`. */
export async function markSnapsSeen(
  session: UserSession,
  friendId: string,
  publishedAt: number,
): Promise<void> {
  const visitStore = session.getStore(createFeedVisitStore);
  const visit = (await visitStore.readRecords()).find(({ id }) => id === friendId);
  if (publishedAt > (visit?.publishedAt ?? 0))
    await visitStore.saveRecord({ id: friendId, publishedAt });
}
