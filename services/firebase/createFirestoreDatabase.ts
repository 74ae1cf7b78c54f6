import {
  collection,
  doc,
  documentId,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { CollectionQuery, Database, Observer } from '../Database';
import { awaitFirebase, convertFirebaseError } from './convertFirebaseError';

// Without metadata changes, a server snapshot that equals the cached one would not be delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildQuery(firestore: Firestore, collectionQuery: CollectionQuery): Query {
  const constraints: QueryConstraint[] = (collectionQuery.filters ?? []).map((filter) =>
    where(filter.field, filter.operator, filter.value),
  );
  if (collectionQuery.descendingField) {
    constraints.push(orderBy(collectionQuery.descendingField, 'desc'));
  }
  const { page } = collectionQuery;
  if (page) {
    const fields = [...page.descendingFields, documentId()];
    constraints.push(...fields.map((field) => orderBy(field, 'desc')));
    if (page.startAfter) constraints.push(startAfter(...page.startAfter));
    if (page.endAt) constraints.push(endAt(...page.endAt));
  }
  if (collectionQuery.limit) constraints.push(limit(collectionQuery.limit));
  return query(collection(firestore, collectionQuery.path), ...constraints);
}

function deliverValue<Value>(observer: Observer<Value>, parseValue: () => Value): void {
  let value: Value;
  try {
    value = parseValue();
  } catch (error) {
    observer.onError(convertFirebaseError(error));
    return;
  }
  observer.onValue(value);
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    watchDocument: (path, schema, observer) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => {
          // While offline, the empty cache reports every document as absent.
          if (snapshot.metadata.fromCache) return;
          deliverValue(observer, () => (snapshot.exists() ? schema.parse(snapshot.data()) : null));
        },
        (error) => observer.onError(convertFirebaseError(error)),
      ),
    watchCollection: (collectionQuery, schema, observer) =>
      onSnapshot(
        buildQuery(firestore, collectionQuery),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          deliverValue(observer, () =>
            snapshot.docs.map((document) => ({
              ...schema.parse(document.data()),
              id: document.id,
            })),
          );
        },
        (error) => observer.onError(convertFirebaseError(error)),
      ),
    // A transaction fails while offline, whereas updateDoc would stay pending until reconnection.
    updateDocument: (path, fields) =>
      awaitFirebase(
        runTransaction(
          firestore,
          (transaction) => {
            transaction.update(doc(firestore, path), fields);
            return Promise.resolve();
          },
          { maxAttempts: 2 },
        ),
      ),
  };
}
