import type { z } from 'zod';
import type { AppError } from '../common/errors';
import type { Unsubscribe } from '../types/subscription';

/** A document's position in a `QueryPage`: the values of `descendingFields`, then its ID. */
export type QueryCursor = (string | number)[];

interface QueryPage {
  /** The order. Ties are broken by descending document ID. */
  descendingFields: readonly string[];
  startAfter?: QueryCursor;
  /** Inclusive. */
  endAt?: QueryCursor;
}

export interface CollectionQuery {
  path: string;
  filters?: { field: string; operator: '==' | 'array-contains' | '<' | '>='; value: unknown }[];
  /** Field whose largest value comes first. */
  descendingField?: string;
  /** Replaces `descendingField`. */
  page?: QueryPage;
  limit?: number;
}

export type WithId<Data> = Data & { id: string };

export interface Observer<Value> {
  onValue: (value: Value) => void;
  /** Ends the subscription. A request that the rules deny gives the code 'notFound'. */
  onError: (error: AppError) => void;
}

/** The Firestore documents that the rules open to the signed-in user. Only server data is delivered. */
export interface Database {
  /** Delivers null while the document does not exist. */
  watchDocument<Data>(
    path: string,
    schema: z.ZodType<Data>,
    observer: Observer<Data | null>,
  ): Unsubscribe;
  watchCollection<Data>(
    query: CollectionQuery,
    schema: z.ZodType<Data>,
    observer: Observer<WithId<Data>[]>,
  ): Unsubscribe;
  /** Resolves once the server has stored `fields`. It is never queued while offline. */
  updateDocument(path: string, fields: Record<string, unknown>): Promise<void>;
}
