import { compareFeedOrder, FEED_ORDER_FIELDS, type FeedCursor } from '../../common/feedOrder';
import { getUserCollectionPath } from '../../common/firestorePaths';
import { sharedSnapSchema } from '../../common/social';
import type { Database, QueryCursor } from '../../services/Database';
import type { Unsubscribe } from '../../types/subscription';
import type { FeedSnap } from '../../utils/social/feedSnaps';

/** One listener. Its bounds never move, so a change in one page makes no other page read again. */
interface Page {
  startAfter?: FeedCursor;
  /** The last snap of the page's first full result. A page without one is the last page. */
  endAt?: FeedCursor;
  /** Null until the first result. */
  snaps: FeedSnap[] | null;
  unsubscribe?: Unsubscribe;
}

export interface SnapPager {
  /** 'partial' can load another page. 'failed' is final, and has no snaps. */
  getStatus(): 'loading' | 'partial' | 'complete' | 'failed';
  /** The loaded snaps, in feed order. */
  listSnaps(): FeedSnap[];
  loadPage(snapCount: number): void;
  stopListeners(): void;
}

function encodeCursor(cursor: FeedCursor | undefined): QueryCursor | undefined {
  return cursor && [...FEED_ORDER_FIELDS.map((field) => cursor[field]), cursor.id];
}

/** Pages through the shared snaps of `ownerId` by cursor. Every loaded page stays live. */
export function createSnapPager(
  database: Database,
  ownerId: string,
  onChange: () => void,
): SnapPager {
  const path = getUserCollectionPath(ownerId, 'snaps');
  let pages: Page[] = [];
  let hasFailed = false;

  function stopListeners(): void {
    for (const page of pages) page.unsubscribe?.();
    pages = [];
  }

  /** Without a `limit`, it follows everything between the page's bounds. */
  function watchPage(page: Page, limit?: number): void {
    const bounds = { startAfter: encodeCursor(page.startAfter), endAt: encodeCursor(page.endAt) };
    const query = { path, page: { descendingFields: FEED_ORDER_FIELDS, ...bounds }, limit };
    page.unsubscribe?.();
    page.unsubscribe = database.watchCollection(query, sharedSnapSchema, {
      onValue(documents) {
        const lastSnap = documents.length === limit ? documents.at(-1) : undefined;
        const endAt = (page.endAt ??= lastSnap);
        // A new snap has pushed an older one past `limit`.
        if (lastSnap && endAt && compareFeedOrder(lastSnap, endAt) < 0) return watchPage(page);
        // After a deletion, the result reaches into the next page.
        page.snaps = documents
          .filter((snap) => !endAt || compareFeedOrder(snap, endAt) <= 0)
          .map((snap) => ({ ...snap, ownerId }));
        onChange();
      },
      onError() {
        hasFailed = true;
        stopListeners();
        onChange();
      },
    });
  }

  return {
    getStatus() {
      const lastPage = pages.at(-1);
      if (hasFailed) return 'failed';
      if (lastPage?.snaps === null) return 'loading';
      return lastPage && !lastPage.endAt ? 'complete' : 'partial';
    },
    listSnaps() {
      // A snap whose day has changed is in two pages until both listeners have reported.
      const snaps = pages.flatMap((page) => page.snaps ?? []);
      return [...new Map(snaps.map((snap) => [snap.id, snap])).values()];
    },
    loadPage(snapCount) {
      const page: Page = { startAfter: pages.at(-1)?.endAt, snaps: null };
      pages.push(page);
      watchPage(page, snapCount);
    },
    stopListeners,
  };
}
