import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createAiProvider } from '../../../functions/src/ai/createAiProvider';
import { createConfiguredBackend } from '../../../functions/src/ai/createConfiguredBackend';
import { startAiServiceServer } from './startAiServiceServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const MODELS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/models');

export function readDemoPhoto(fileName: string) {
  return readFile(path.join(ROOT_DIRECTORY, 'dev/demo/assets/photos', fileName));
}

/** Connects the remote backend to a new server. A protocol violation fails the running test. */
export async function startRemoteProvider() {
  const server = await startAiServiceServer();
  onTestFinished(async () => {
    const violations = [...server.violations];
    await server.closeServer();
    expect(violations).toEqual([]);
  });
  const { environment } = server;
  const backend = createConfiguredBackend({ environment, modelsDirectory: MODELS_DIRECTORY });
  return { server, backend, aiProvider: createAiProvider({ backend }) };
}
