import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { Environment } from './ai/remote/aiServiceSettings';

/**
 * Returns `environment` over the values of `.env` and `.env.<projectId>` in `functionsDirectory`.
 * The Firebase CLI applies those files at run time, but not while it discovers the functions to
 * deploy, which is when a function declares its secrets.
 */
export function readSettings(functionsDirectory: string, environment: Environment): Environment {
  const fileEntries = ['.env', `.env.${environment.GCLOUD_PROJECT}`]
    .map((fileName) => path.join(functionsDirectory, fileName))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => Object.entries(parseEnv(readFileSync(filePath, 'utf8')) as Environment));
  return { ...Object.fromEntries(fileEntries), ...environment };
}

const DEFAULT_MAX_INSTANCE_COUNT = 50;

export function parseMaxInstanceCount(settings: Record<string, string | undefined>): number {
  const text = settings.MAX_INSTANCE_COUNT?.trim();
  if (!text) return DEFAULT_MAX_INSTANCE_COUNT;
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`MAX_INSTANCE_COUNT must be a positive integer, got "${text}"`);
  }
  return Number(text);
}
