import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createReleaseAccountDataDependencies } from './accounts/createReleaseAccountDataDependencies';
import { createAiProviderLoader } from './ai/createAiProviderLoader';
import { createReleaseBillingDependencies } from './billing/createReleaseBillingDependencies';
import { createFunctions } from './createFunctions';
import { readSettings } from './readSettings';
import { createServerContext } from './ServerContext';

// The bundle runs from functions/lib.
const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');
const settings = readSettings(FUNCTIONS_DIRECTORY, process.env);

export = createFunctions({
  context: createServerContext(initializeApp()),
  loadAiProvider: createAiProviderLoader(FUNCTIONS_DIRECTORY, settings),
  aiSecretNames: settings.AI_SERVICE_URL?.trim() ? ['AI_SERVICE_KEY'] : [],
  ...createReleaseAccountDataDependencies(settings),
  ...createReleaseBillingDependencies(settings),
  pushSender: null,
});
