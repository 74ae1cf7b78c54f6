import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CollectionQuery, WithId } from '../../services/Database';
import type { Unsubscribe } from '../../types/subscription';
import type { LoadStatus } from '../createRecordStore';
import type { UserSession } from '../UserSession';

export interface QueryState<Data> {
  /** Stays 'loading' while the device has been offline since launch. */
  status: LoadStatus;
  documents: WithId<Data>[];
}

export interface QueryStore<Data> extends StoreApi<QueryState<Data>> {
  /** Restarts the listener, which ends on an error. */
  reconnect(): void;
}

/** Follows `query` until the session ends. A failed listener restarts when the connection changes. */
export function createQueryStore<Data>(
  session: UserSession,
  query: CollectionQuery,
  schema: z.ZodType<Data>,
): QueryStore<Data> {
  const { database, connectivity, reportError } = session.services;
  const store = createStore<QueryState<Data>>(() => ({ status: 'loading', documents: [] }));
  let unsubscribe: Unsubscribe | undefined;

  function reconnect(): void {
    unsubscribe?.();
    if (session.hasEnded()) return;
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    unsubscribe = database.watchCollection(query, schema, {
      onValue: (documents) => store.setState({ status: 'ready', documents }),
      onError(error) {
        store.setState({ status: 'failed' });
        reportError(error);
      },
    });
  }

  reconnect();
  session.onEnd(() => unsubscribe?.());
  session.onEnd(
    connectivity.subscribe(() => {
      if (store.getState().status === 'failed') reconnect();
    }),
  );
  return { ...store, reconnect };
}
