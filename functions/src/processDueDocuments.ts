import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getErrorCode } from '../../common/errors';
import { iterateDocuments } from './iterateDocuments';
import { logError } from './logError';

const CONCURRENCY = 10;

/** Runs `processDocument` on every result of `query`. One failure does not stop the others. */
export async function processDueDocuments<Data>(
  query: Query<Data>,
  processDocument: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  const documents = iterateDocuments(query);
  const runWorker = async (): Promise<void> => {
    for await (const document of documents) {
      await processDocument(document).catch((error) => {
        if (getErrorCode(error) === 'accountNotFound') return;
        logError(`Scheduled processing of ${document.ref.path} failed`, error);
      });
    }
  };
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
}
