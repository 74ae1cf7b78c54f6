import { processDueDocuments } from './processDueDocuments';
import type { ServerContext } from './ServerContext';

/** Deletes the documents of the collection group `collectionId` whose `expiresAt` has passed. */
export function deleteExpiredDocuments(
  { firestore, clock }: ServerContext,
  collectionId: string,
): Promise<void> {
  const query = firestore.collectionGroup(collectionId).where('expiresAt', '<=', clock.getNowMs());
  // The precondition keeps a document that was renewed after the query.
  return processDueDocuments(query, ({ ref, updateTime }) =>
    ref.delete({ lastUpdateTime: updateTime }),
  );
}
