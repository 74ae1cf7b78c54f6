import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
}
