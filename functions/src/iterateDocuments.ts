import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields every result of `query`, a page at a time. The caller may update or delete each one. */
export async function* iterateDocuments<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>> {
  let page = await query.limit(PAGE_SIZE).get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield* page.docs;
  }
}
