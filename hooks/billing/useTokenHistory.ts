import { useEffect, useState } from 'react';
import { ledgerEntrySchema, type LedgerEntry } from '../../common/account';
import type { WithId } from '../../services/Database';
import { useSession } from '../useSession';

const PAGE_SIZE = 50;

interface TokenHistory {
  /** Newest first; null until the server has answered. */
  entries: WithId<LedgerEntry>[] | null;
  hasFailed: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function useTokenHistory(): TokenHistory {
  const { services, user } = useSession();
  const [entries, setEntries] = useState<TokenHistory['entries']>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return services.database.watchCollection(
      { path: `users/${user.uid}/ledger`, descendingField: 'createdAt', limit },
      ledgerEntrySchema,
      { onValue: setEntries, onError: () => setHasFailed(true) },
    );
  }, [services, user.uid, limit, hasFailed]);

  return {
    entries,
    hasFailed,
    loadMore: () => {
      if (entries?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    retry: () => setHasFailed(false),
  };
}
