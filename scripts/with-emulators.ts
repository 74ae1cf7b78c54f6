// Usage: tsx scripts/with-emulators.ts <emulator_names> <command> [argument...]
import { quote } from 'shell-quote';
import { runWithEmulators } from './emulators';

const DEFAULT_TEST_PORT = 8181;

const [emulatorNames, ...commandArguments] = process.argv.slice(2);

void runWithEmulators({
  command: quote(commandArguments),
  appPort: Number(process.env.PIXDROBE_PORT ?? DEFAULT_TEST_PORT),
  host: '127.0.0.1',
  emulatorNames,
}).then((exitCode) => process.exit(exitCode));
