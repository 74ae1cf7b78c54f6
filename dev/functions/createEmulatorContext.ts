import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import type { Clock } from '../../functions/src/Clock';
import { createServerContext, type ServerContext } from '../../functions/src/ServerContext';
import { DEV_PROJECT_ID } from '../ports';
import { retryLostLocks } from './retryLostLocks';

/** Connects the Admin SDK to the emulators, for scripts and tests that call domain functions. */
export function createEmulatorContext(projectId = DEV_PROJECT_ID, clock?: Clock): ServerContext {
  // Without these variables the Admin SDK contacts Google's services.
  for (const variableName of ['FIRESTORE_EMULATOR_HOST', 'METADATA_SERVER_DETECTION']) {
    if (!process.env[variableName]) {
      throw new Error(`${variableName} is unset; run through scripts/with-emulators.ts`);
    }
  }
  const context = createServerContext(initializeApp({ projectId }, randomUUID()), clock);
  retryLostLocks(context.firestore);
  return context;
}
