import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppError } from '../common/errors';
import type { CollectionQuery, WithId } from '../services/Database';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/subscription';
import type { LoadStatus } from './createRecordStore';
import type { UserSession } from './UserSession';

export interface QueryState<Data> {
  /** The query that `status` describes; null before the first `connectQuery`. */
  query: CollectionQuery | null;
  /** Stays 'loading' while the device is offline. */
  status: LoadStatus;
  /** The latest result. It is kept on an error, and while a query of the same path loads. */
  documents: WithId<Data>[];
}

export interface QueryStore<Data> extends StoreApi<QueryState<Data>> {
  /** Starts a listener for `query` in place of the previous one. An error ends it. */
  connectQuery(query: CollectionQuery): void;
  disconnectQuery(): void;
}

export interface SessionQueryStore<Data> extends StoreApi<QueryState<Data>> {
  /** Restarts the listener after an error. */
  restartListener(): void;
}

/** The live result of a Firestore query. `createSessionQueryStore` and `useLiveQuery` set its lifetime. */
export function createQueryStore<Data>(
  { database }: Services,
  schema: z.ZodType<Data>,
  onError: (error: AppError) => void,
): QueryStore<Data> {
  const store = createStore<QueryState<Data>>(() => ({
    query: null,
    status: 'loading',
    documents: [],
  }));
  let unsubscribe: Unsubscribe | undefined;

  function disconnectQuery(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function connectQuery(query: CollectionQuery): void {
    disconnectQuery();
    store.setState((state) => ({
      query,
      status: 'loading',
      documents: state.query?.path === query.path ? state.documents : [],
    }));
    unsubscribe = database.watchCollection(query, schema, {
      onValue: (documents) => store.setState({ status: 'ready', documents }),
      onError(error) {
        store.setState({ status: 'failed' });
        onError(error);
      },
    });
  }

  return { ...store, connectQuery, disconnectQuery };
}

/** Follows `query` until the session ends. A failed listener restarts when the connection changes. */
export function createSessionQueryStore<Data>(
  session: UserSession,
  query: CollectionQuery,
  schema: z.ZodType<Data>,
): SessionQueryStore<Data> {
  const { connectivity, reportError } = session.services;
  const store = createQueryStore(session.services, schema, reportError);

  function restartListener(): void {
    if (!session.hasEnded()) store.connectQuery(query);
  }

  restartListener();
  session.onEnd(() => store.disconnectQuery());
  session.onEnd(
    connectivity.subscribe(() => {
      if (store.getState().status === 'failed') restartListener();
    }),
  );
  return { ...store, restartListener };
}
