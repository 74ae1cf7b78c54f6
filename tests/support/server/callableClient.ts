import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import type { z } from 'zod';
import { AI_CLIENT_TIMEOUT_MS } from '../../../common/aiJobs';
import type { CallableDefinition } from '../../../common/callables/defineCallable';
import { DEV_PROJECT_ID, getEmulatorPorts } from '../../../dev/ports';
import { createUniqueId } from './testContext';

/** Creates a signed-out client of the emulated functions that lasts for the current test. */
export function createCallableClient() {
  const ports = getEmulatorPorts(Number(process.env.PIXDROBE_PORT));
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'test' }, createUniqueId());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, '127.0.0.1', ports.functions);
  onTestFinished(() => deleteApp(app));

  return {
    /** Signs in as a new Auth user, who has no account yet. */
    async signUp() {
      const email = `${createUniqueId()}@example.com`;
      return (await createUserWithEmailAndPassword(auth, email, 'test-password')).user;
    },
    async callFunction<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
      definition: CallableDefinition<RequestSchema, ResponseSchema>,
      request: z.input<RequestSchema>,
    ) {
      const callable = httpsCallable(functions, definition.name, { timeout: AI_CLIENT_TIMEOUT_MS });
      return definition.responseSchema.parse((await callable(request)).data);
    },
  };
}
