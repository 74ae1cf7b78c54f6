import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSharedSnapPath, getUserCollectionPath } from '../../common/firestorePaths';
import { sharedSnapSchema, type SharedSnap } from '../../common/social';
import type { WithId } from '../../services/Database';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import type { Unsubscribe } from '../../types/subscription';
import type { LoadStatus } from '../createRecordStore';
import { createSessionQueryStore } from '../queryStores';
import type { UserSession } from '../UserSession';

/** A publish commits within its transaction's limit of 270 s after its `publishedAt`. */
export const PUBLISH_OVERLAP_MS = 10 * 60 * 1000;

export const sharedSnapCacheSchema = z.object({
  /** The latest `publishedAt` that the query has delivered. */
  cursor: z.number(),
  documents: z.array(sharedSnapSchema.extend({ id: z.string() })),
});
type SharedSnapCache = z.infer<typeof sharedSnapCacheSchema>;

const EMPTY_CACHE: SharedSnapCache = { cursor: 0, documents: [] };

interface SharedSnapState extends SharedSnapCache {
  status: LoadStatus;
  /** The query follows the snaps whose `publishedAt` is at least this. */
  queryStartMs: number;
}

interface SharedSnapStore extends StoreApi<SharedSnapState> {
  /** Follows the likes and withdrawal of `snapId`, for a snap from before `queryStartMs`. */
  watchSnap(snapId: string): Unsubscribe;
}

/**
 * The user's own snaps on the server, in no particular order. A launch reads only those published
 * since the cached `cursor`. With the status 'ready', `documents` omits no shared snap, but one from
 * before `queryStartMs` keeps its cached state until it is watched.
 */
export function createSharedSnapStore(session: UserSession): SharedSnapStore {
  const { database, keyValueStore, reportError } = session.services;
  const path = getUserCollectionPath(session.user.uid, 'snaps');
  const cacheKey = `${getUserKeyPrefix(session.user.uid)}cache/sharedSnaps`;
  const store = createStore<SharedSnapState>(() => ({
    ...EMPTY_CACHE,
    status: 'loading',
    queryStartMs: 0,
  }));
  let cachedJson = JSON.stringify(EMPTY_CACHE);

  async function loadCache(): Promise<void> {
    const [json] = await keyValueStore.readValues([cacheKey]);
    if (!json) return;
    const cache = sharedSnapCacheSchema.parse(JSON.parse(json));
    cachedJson = json;
    store.setState({ ...cache, queryStartMs: cache.cursor - PUBLISH_OVERLAP_MS });
  }

  // One value holds both fields, so that an interrupted write cannot leave `cursor` past a snap.
  function writeCache({ cursor, documents }: SharedSnapState): void {
    const json = JSON.stringify({ cursor, documents });
    if (json === cachedJson) return;
    cachedJson = json;
    keyValueStore.writeValue(cacheKey, json).catch(reportError);
  }

  function mergeRecentSnaps(recentSnaps: WithId<SharedSnap>[]): void {
    const { cursor, documents, queryStartMs } = store.getState();
    const recentIds = new Set(recentSnaps.map(({ id }) => id));
    const olderSnaps = documents.filter(
      ({ id, publishedAt }) => publishedAt < queryStartMs && !recentIds.has(id),
    );
    store.setState({
      status: 'ready',
      cursor: Math.max(cursor, recentSnaps.at(0)?.publishedAt ?? 0),
      documents: [...recentSnaps, ...olderSnaps],
    });
  }

  function startQuery(): void {
    const { queryStartMs } = store.getState();
    const filter = { field: 'publishedAt', operator: '>=', value: queryStartMs } as const;
    const query = { path, filters: [filter], descendingField: 'publishedAt' };
    session.onEnd(store.subscribe(writeCache));
    createSessionQueryStore(session, query, sharedSnapSchema).subscribe(({ status, documents }) => {
      if (status === 'ready') mergeRecentSnaps(documents);
      else store.setState({ status });
    });
  }

  function replaceSnap(snapId: string, sharedSnap: SharedSnap | null): void {
    store.setState(({ documents }) => ({
      documents: documents.flatMap((document) => {
        if (document.id !== snapId) return document;
        return sharedSnap ? { ...sharedSnap, id: snapId } : [];
      }),
    }));
  }

  // Without a readable cache, the query reads every snap.
  void loadCache().catch(reportError).then(startQuery);
  return {
    ...store,
    watchSnap: (snapId) =>
      database.watchDocument(getSharedSnapPath(session.user.uid, snapId), sharedSnapSchema, {
        onValue: (sharedSnap) => replaceSnap(snapId, sharedSnap),
        onError: reportError,
      }),
  };
}
