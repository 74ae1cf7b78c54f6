import { useState } from 'react';
import { ledgerEntrySchema, type LedgerEntry } from '../../common/account';
import { getUserCollectionPath } from '../../common/firestorePaths';
import type { WithId } from '../../services/Database';
import { useLastDefined } from '../useLastDefined';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

const PAGE_SIZE = 50;

interface TokenHistory {
  /** Newest first; null until the server has answered. */
  entries: WithId<LedgerEntry>[] | null;
  hasFailed: boolean;
  loadMore: () => void;
  retryLoad: () => void;
}

export function useTokenHistory(): TokenHistory {
  const path = getUserCollectionPath(useSession().user.uid, 'ledger');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { status, documents, retryLoad } = useLiveQuery(
    { path, descendingField: 'createdAt', limit },
    ledgerEntrySchema,
  );
  const entries = useLastDefined(status === 'ready' ? documents : undefined) ?? null;

  return {
    entries,
    hasFailed: status === 'failed',
    loadMore: () => {
      if (entries?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    retryLoad: retryLoad,
  };
}
