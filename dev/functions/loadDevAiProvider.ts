import path from 'node:path';
import type { Firestore } from 'firebase-admin/firestore';
import type { AiProvider } from '../../functions/src/ai/AiProvider';
import { createAiProviderLoader } from '../../functions/src/ai/createAiProviderLoader';
import { getDevSettingsReference } from './devSettings';
import { failingAiProvider, stallingAiProvider } from './faultyAiProviders';

// The bundle runs from dev/functions/lib.
const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

const loadRealProvider = createAiProviderLoader(FUNCTIONS_DIRECTORY, process.env);

async function loadFakeProvider(): Promise<AiProvider> {
  const { createAiProvider } = await import('../../functions/src/ai/createAiProvider');
  const { createFakeBackend } = await import('./createFakeBackend');
  return createAiProvider({
    backend: createFakeBackend(path.join(ROOT_DIRECTORY, 'dev/demo/assets/garments')),
  });
}

function loadRemoteProvider(aiServiceUrl: string | undefined): Promise<AiProvider> {
  if (!aiServiceUrl) throw new Error('aiMode "remote" requires aiServiceUrl');
  return createAiProviderLoader(FUNCTIONS_DIRECTORY, {
    AI_SERVICE_URL: aiServiceUrl,
    AI_SERVICE_KEY: 'test-key',
    AI_SERVICE_CHAT_MODEL: 'test-chat-model',
    AI_SERVICE_IMAGE_MODEL: 'test-image-model',
  })();
}

/** Resolves to the provider that `devSettings/{uid}` selects. */
export async function loadDevAiProvider(firestore: Firestore, uid: string): Promise<AiProvider> {
  const settings = (await getDevSettingsReference(firestore, uid).get()).data();
  switch (settings?.aiMode ?? 'real') {
    case 'real':
      return loadRealProvider();
    case 'succeed':
      return loadFakeProvider();
    case 'fail':
      return failingAiProvider;
    case 'stall':
      return stallingAiProvider;
    case 'remote':
      return loadRemoteProvider(settings?.aiServiceUrl);
  }
}
