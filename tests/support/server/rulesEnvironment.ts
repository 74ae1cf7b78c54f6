import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createEmulatorContext } from '../../../dev/functions/createEmulatorContext';
import { createUniqueId } from './testContext';

/** Loads firestore.rules into a new emulator project that holds `documents`, keyed by path. */
export async function createRulesEnvironment(documents: Record<string, object>) {
  // The SDK logs every denied request.
  setLogLevel('silent');
  const projectId = `demo-${createUniqueId()}`;
  const { firestore } = createEmulatorContext(projectId);
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: await readFile('firestore.rules', 'utf8') },
  });
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();

  return {
    serverFirestore: firestore,
    /** Returns the client of `uid`; null is a signed-out client. */
    getClient: (uid: string | null) =>
      (uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext()
      ).firestore(),
    cleanUp: () => environment.cleanup(),
  };
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
