import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createReleaseAccountDataDependencies } from './accounts/createReleaseAccountDataDependencies';
import { createAiProviderLoader } from './ai/createAiProviderLoader';
import { parseAiRecipientName } from './ai/remote/aiServiceSettings';
import { createReleaseBillingDependencies } from './billing/createReleaseBillingDependencies';
import { createFunctions } from './createFunctions';
import { parseMaxInstanceCount, readSettings } from './readSettings';
import { createServerContext } from './ServerContext';

// The bundle runs from functions/lib.
const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');
const settings = readSettings(FUNCTIONS_DIRECTORY, process.env);

// A ceiling per function, so that a burst of requests cannot run up an unbounded bill.
setGlobalOptions({ maxInstances: parseMaxInstanceCount(settings) });

export = createFunctions({
  context: createServerContext(initializeApp()),
  loadAiProvider: createAiProviderLoader(FUNCTIONS_DIRECTORY, settings),
  aiRecipientName: parseAiRecipientName(settings),
  aiSecretNames: settings.AI_SERVICE_URL?.trim() ? ['AI_SERVICE_KEY'] : [],
  ...createReleaseAccountDataDependencies(settings),
  ...createReleaseBillingDependencies(settings),
  pushSender: null,
});
