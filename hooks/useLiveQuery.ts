import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { CollectionQuery, WithId } from '../services/Database';
import type { LoadStatus } from '../stores/createRecordStore';
import { createQueryStore, type QueryStore } from '../stores/queryStores';
import { useServices } from './useServices';

export interface LiveQuery<Data> {
  status: LoadStatus;
  documents: WithId<Data>[];
  retryLoad: () => void;
}

const NO_DOCUMENTS: never[] = [];

/**
 * Follows `query` while the component is mounted. While a changed query of the same collection
 * loads, `documents` keeps the previous result.
 */
export function useLiveQuery<Data>(
  query: CollectionQuery,
  schema: z.ZodType<Data>,
): LiveQuery<Data> {
  const services = useServices();
  const [store] = useState(() => {
    // An error can mean that a friendship has ended, so the documents must not stay visible.
    const clearDocuments = (): void => queryStore.setState({ documents: [] });
    const queryStore: QueryStore<Data> = createQueryStore(services, schema, clearDocuments);
    return queryStore;
  });
  const state = useStore(store);
  const queryKey = JSON.stringify(query);

  const connectQuery = useEffectEvent(() => store.connectQuery(query));
  useEffect(() => {
    connectQuery();
    return () => store.disconnectQuery();
  }, [store, queryKey]);

  // Until the effect has run, `state` describes the previous query.
  return {
    status: JSON.stringify(state.query) === queryKey ? state.status : 'loading',
    documents: state.query?.path === query.path ? state.documents : NO_DOCUMENTS,
    retryLoad: () => store.connectQuery(query),
  };
}
