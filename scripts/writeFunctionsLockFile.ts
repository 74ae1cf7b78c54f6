import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/**
 * Writes functions/package-lock.json with the versions of the root lock file. A deploy uploads only
 * functions/, and npm writes no lock file inside a workspace.
 */
export async function writeFunctionsLockFile(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pixdrobe-lock-'));
  const lockFilePath = path.join(directory, 'package-lock.json');
  try {
    await copyFile('functions/package.json', path.join(directory, 'package.json'));
    await copyFile('package-lock.json', lockFilePath);
    // npm keeps each locked version that package.json needs, and drops the other entries.
    await promisify(execFile)(
      'npm',
      ['install', '--package-lock-only', '--omit-lockfile-registry-resolved', '--no-audit'],
      { cwd: directory },
    );
    await copyFile(lockFilePath, 'functions/package-lock.json');
  } finally {
    await rm(directory, { recursive: true });
  }
}
