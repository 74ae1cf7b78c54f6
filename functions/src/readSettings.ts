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
