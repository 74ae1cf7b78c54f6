import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Lists the documents whose path or fields contain `text`, below absent parents too. */
export async function findDocumentsContaining(
  parent: Firestore | DocumentReference,
  text: string,
): Promise<string[]> {
  // Collections named dev… belong to the dev entry's stand-ins for the stores and the AI service.
  const collections = (await parent.listCollections()).filter(({ id }) => !id.startsWith('dev'));
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const matches = await Promise.all(
    references.flat().map(async (reference) => {
      const data = (await reference.get()).data();
      const isMatch = data && `${reference.path} ${JSON.stringify(data)}`.includes(text);
      const childPaths = await findDocumentsContaining(reference, text);
      return isMatch ? [reference.path, ...childPaths] : childPaths;
    }),
  );
  return matches.flat();
}
