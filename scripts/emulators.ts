import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_PROJECT_ID, getEmulatorPorts } from '../dev/ports';
import { buildFunctions } from './buildFunctions';
import { findExecutable } from './findExecutable';

const CONFIG_FILE = 'firebase.dev.json';
const LOG_FILE = 'emulators-debug.log';
const LOG_LINE_COUNT = 200;
const CLI_CONFIG_DIRECTORY = path.resolve('dev/.firebase-cli');

interface EmulatorRunOptions {
  /** Shell command to run while the emulators are up. */
  command: string;
  appPort: number;
  host: string;
  /** Comma-separated emulator names. */
  emulatorNames: string;
}

interface CliInvocation {
  cliArguments: string[];
  env: NodeJS.ProcessEnv;
}

function createFirebaseConfig(appPort: number, host: string): object {
  const ports = getEmulatorPorts(appPort);
  const loopbackHost = '127.0.0.1';
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: loopbackHost, port: ports.hub },
      logging: { host: loopbackHost, port: ports.logging },
      eventarc: { host: loopbackHost, port: ports.eventarc },
      tasks: { host: loopbackHost, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Returns the variables that stop the Firebase CLI and the Admin SDK from contacting Google. */
async function createOfflineEnvironment(): Promise<Record<string, string>> {
  // The CLI skips its message-of-the-day request while this timestamp is under 24 hours old.
  const configStoreDirectory = path.join(CLI_CONFIG_DIRECTORY, 'configstore');
  await mkdir(configStoreDirectory, { recursive: true });
  await writeFile(
    path.join(configStoreDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

function listMissingPrerequisites(): string[] {
  const messages: string[] = [];
  // macOS has a java executable even without a runtime, so its presence on PATH proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    messages.push('Java is missing. The Firestore emulator needs a Java runtime on PATH.');
  }
  if (!findExecutable('firebase')) {
    messages.push(
      'The Firebase CLI is missing. Install it: npm install --global firebase-tools@14',
    );
  }
  return messages;
}

/** Builds the dev Functions entry and writes the CLI's config. Exits if a prerequisite is missing. */
export async function prepareEmulatorRun(options: EmulatorRunOptions): Promise<CliInvocation> {
  const { command, appPort, host, emulatorNames } = options;
  const missingPrerequisites = listMissingPrerequisites();
  if (missingPrerequisites.length > 0) {
    console.error(missingPrerequisites.join('\n'));
    process.exit(1);
  }
  if (emulatorNames.includes('functions')) {
    await buildFunctions('dev/functions/index.ts', 'dev/functions/lib/index.js');
  }
  await writeFile(CONFIG_FILE, JSON.stringify(createFirebaseConfig(appPort, host), null, 2));

  const cliArguments = ['emulators:exec', command, '--config', CONFIG_FILE];
  cliArguments.push('--project', DEV_PROJECT_ID, '--only', emulatorNames);
  cliArguments.push('--log-verbosity', 'QUIET');
  const env = {
    ...process.env,
    ...(await createOfflineEnvironment()),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    PIXDROBE_PORT: String(appPort),
  };
  return { cliArguments, env };
}

async function printLogTail(): Promise<void> {
  const lines = (await readFile(LOG_FILE, 'utf8')).trimEnd().split('\n');
  // The Functions SDK logs one DEBUG line for every call.
  const tail = lines.filter((line) => !line.includes('"severity":"DEBUG"')).slice(-LOG_LINE_COUNT);
  console.error([`The end of the emulators' log (${LOG_FILE} has all of it):`, ...tail].join('\n'));
}

/** Runs `options.command` against empty emulators and resolves to its exit code. */
export async function runWithEmulators(options: EmulatorRunOptions): Promise<number> {
  // The CLI logs to stdout, which the command inherits. The command is therefore redirected to the
  // CLI's stderr, and that to the stdout of this process.
  const command = `${options.command} >&2`;
  const { cliArguments, env } = await prepareEmulatorRun({ ...options, command });
  const logFile = await open(LOG_FILE, 'w');
  const firebaseProcess = spawn('firebase', cliArguments, {
    stdio: ['inherit', logFile.fd, process.stdout],
    env,
  });
  // Ctrl-C reaches the whole process group. This process waits until the CLI has shut down.
  process.on('SIGINT', () => undefined);
  const [exitCode] = (await once(firebaseProcess, 'exit')) as [number | null];
  await logFile.close();
  if (exitCode !== 0) await printLogTail();
  return exitCode ?? 1;
}
