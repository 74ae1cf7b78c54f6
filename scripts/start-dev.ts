// Usage: tsx scripts/start-dev.ts [--lan]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { generateDemoAssets } from './generateDemoAssets';
import { getMetroEnvironment } from './offlineExpoEnvironment';
import { startDevEmulators } from './startDevEmulators';

const DEFAULT_APP_PORT = 8081;

/** Runs Metro until it exits or `stopSignal` aborts, and resolves to its exit code. */
async function runMetro(appPort: number, isLan: boolean, stopSignal: AbortSignal): Promise<number> {
  console.log(`\nOpen Pixdrobe at http://localhost:${appPort}`);
  console.log('The dev panel signs in to the demo accounts. Ctrl-C saves the data and stops.\n');
  const expoProcess = spawn(
    'expo',
    ['start', 'dev', '--go', '--port', String(appPort), isLan ? '--lan' : '--localhost'],
    { stdio: 'inherit', env: getMetroEnvironment(isLan) },
  );
  stopSignal.addEventListener('abort', () => expoProcess.kill());
  const [exitCode] = (await once(expoProcess, 'exit')) as [number | null];
  return exitCode ?? 0;
}

async function startDev(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ?? false;
  const appPort = Number(process.env.PIXDROBE_PORT ?? DEFAULT_APP_PORT);
  if (isLan) console.warn('The emulators have no access control and are open to this network.');

  await generateDemoAssets();
  console.log('Starting the Firebase emulators…');
  const emulators = await startDevEmulators(appPort, isLan ? '0.0.0.0' : '127.0.0.1');
  const stopController = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.on(signalName, () => stopController.abort());
  }

  const isReady = await emulators.readyPromise;
  const metroExitCode =
    isReady && !stopController.signal.aborted
      ? await runMetro(appPort, isLan, stopController.signal)
      : 0;
  process.exit((await emulators.stopEmulators()) || metroExitCode);
}

void startDev();
