import { createTestStorefront } from '../storefronts/createTestStorefront';
import { readFirestoreFixture } from './formatFixtures';

/** Writes the fixture to a new project. Mia has 230 plan tokens and 160 permanent tokens. */
export async function loadFirestoreFixture(format: number) {
  const { documents } = readFirestoreFixture(format);
  const storefront = createTestStorefront();
  const { firestore, auth } = storefront.context;
  const batch = firestore.batch();
  for (const path of Object.keys(documents)) batch.set(firestore.doc(path), documents[path]);
  await batch.commit();
  await auth.importUsers([{ uid: 'mia', email: 'mia@example.com' }]);
  return storefront;
}
