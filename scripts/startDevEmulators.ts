import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { prepareEmulatorRun } from './emulators';

const DATA_DIRECTORY = 'dev/.emulator-data';

export interface DevEmulators {
  /** Resolves to true once the emulators are seeded, or to false if they exit first. */
  readyPromise: Promise<boolean>;
  /** Saves the data and resolves to the CLI's exit code. */
  stopEmulators: () => Promise<number>;
}

/**
 * Starts the emulators on their saved data. They save it and exit when their stdin closes, which
 * also happens when this process is killed. They run in their own process group because the CLI
 * handles SIGINT by shutting down without waiting for the export.
 */
export async function startDevEmulators(appPort: number, host: string): Promise<DevEmulators> {
  const { cliArguments, env } = await prepareEmulatorRun({
    command: `tsx scripts/seed-emulators.ts && kill -USR2 ${process.pid} && cat`,
    appPort,
    host,
    emulatorNames: 'auth,firestore,functions',
  });
  // The export finds the emulators through a file in TMPDIR, which a test run would overwrite.
  const temporaryDirectory = path.join(os.tmpdir(), `pixdrobe-${appPort}`);
  await mkdir(temporaryDirectory, { recursive: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });

  const firebaseProcess = spawn(
    'firebase',
    [...cliArguments, '--import', DATA_DIRECTORY, '--export-on-exit'],
    {
      stdio: ['pipe', 'inherit', 'inherit'],
      env: { ...env, TMPDIR: temporaryDirectory },
      detached: true,
    },
  );
  const exitPromise = once(firebaseProcess, 'exit') as Promise<[number | null]>;
  return {
    readyPromise: Promise.race([
      once(process, 'SIGUSR2').then(() => true),
      exitPromise.then(() => false),
    ]),
    async stopEmulators() {
      firebaseProcess.stdin.destroy();
      const [exitCode] = await exitPromise;
      return exitCode ?? 1;
    },
  };
}
