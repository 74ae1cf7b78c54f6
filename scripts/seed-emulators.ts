// Runs inside the emulators of `npm run dev`, before Expo starts.
import { seedServer } from '../dev/demo/server/seedServer';
import { createEmulatorContext } from '../dev/functions/createEmulatorContext';
import { assertFunctionsLoaded } from './assertFunctionsLoaded';

async function seedEmulators(): Promise<void> {
  const appPort = Number(process.env.PIXDROBE_PORT);
  await Promise.all([seedServer(createEmulatorContext()), assertFunctionsLoaded(appPort)]);
  console.log(`\nOpen Pixdrobe at http://localhost:${appPort} once Metro is waiting.`);
  console.log('The dev panel signs in to the demo accounts. Ctrl-C saves the data and stops.\n');
}

void seedEmulators();
