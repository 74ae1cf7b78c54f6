// Usage: tsx scripts/start-dev.ts [--lan]
import { parseArgs } from 'node:util';
import { runWithEmulators } from './emulators';
import { generateDemoAssets } from './generateDemoAssets';

const DEFAULT_APP_PORT = 8081;

async function startDev(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const appPort = Number(process.env.PIXDROBE_PORT ?? DEFAULT_APP_PORT);
  if (isLan) console.warn('The emulators have no access control and are open to this network.');

  await generateDemoAssets();
  const expoCommand = `expo start dev --go --port ${appPort} ${isLan ? '--lan' : '--localhost'}`;
  const exitCode = await runWithEmulators({
    command: `tsx scripts/seed-emulators.ts && ${expoCommand}`,
    appPort,
    host: isLan ? '0.0.0.0' : '127.0.0.1',
    emulatorNames: 'auth,firestore,functions',
    dataDirectory: 'dev/.emulator-data',
  });
  process.exit(exitCode);
}

void startDev();
