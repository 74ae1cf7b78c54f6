import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import type { CollectionQuery, WithId } from '../../services/Database';
import type { LoadStatus } from '../../stores/createRecordStore';
import { useServices } from '../useServices';

export interface LiveQuery<Data> {
  status: LoadStatus;
  documents: WithId<Data>[];
  reload: () => void;
}

interface QueryResult<Data> extends Omit<LiveQuery<Data>, 'reload'> {
  path: string;
  listenerKey: string;
}

const NO_DOCUMENTS: never[] = [];

/**
 * Follows `query` while the component is mounted; null follows nothing. While a changed query of
 * the same collection loads, `documents` keeps the previous result.
 */
export function useLiveQuery<Data>(
  query: CollectionQuery | null,
  schema: z.ZodType<Data>,
): LiveQuery<Data> {
  const { database } = useServices();
  const [result, setResult] = useState<QueryResult<Data> | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const listenerKey = JSON.stringify([query, reloadCount]);

  const startListener = useEffectEvent(() => {
    if (!query) return undefined;
    const { path } = query;
    return database.watchCollection(query, schema, {
      onValue: (documents) => setResult({ path, listenerKey, status: 'ready', documents }),
      onError: () => setResult({ path, listenerKey, status: 'failed', documents: [] }),
    });
  });
  useEffect(() => startListener(), [listenerKey]);

  return {
    status: result?.listenerKey === listenerKey ? result.status : 'loading',
    documents: result && result.path === query?.path ? result.documents : NO_DOCUMENTS,
    reload: () => setReloadCount(reloadCount + 1),
  };
}
