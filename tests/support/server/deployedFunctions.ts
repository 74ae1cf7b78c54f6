import type { CallableFunction } from 'firebase-functions/https';
import { createDevAccountDataDependencies } from '../../../dev/functions/devAccountData';
import { createDevBillingDependencies } from '../../../dev/functions/devBilling';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { ServerContext } from '../../../functions/src/ServerContext';
import { createStubProvider } from './aiFixtures';

/** Creates the exported functions on `context`, with the fake storefront and a stub provider. */
export function createDeployedFunctions(
  context: ServerContext,
  aiRecipientName: string | null = null,
) {
  const functions = createFunctions({
    context,
    loadAiProvider: async () => createStubProvider(),
    aiSecretNames: [],
    aiRecipientName,
    ...createDevAccountDataDependencies(),
    ...createDevBillingDependencies(context),
    pushSender: null,
  }) as Record<string, CallableFunction<unknown, Promise<any>>>;
  return {
    runSchedule: (name: string) => functions[name].run({} as never),
    callFunction: (name: string, uid: string, data: object) =>
      functions[name].run({ auth: { uid, token: {} }, data } as never),
  };
}
