// Runs inside the emulators of `npm run dev`, before Metro starts.
import { seedServer } from '../dev/demo/server/seedServer';
import { createEmulatorContext } from '../dev/functions/createEmulatorContext';
import { assertFunctionsLoaded } from './assertFunctionsLoaded';

void Promise.all([
  seedServer(createEmulatorContext()),
  assertFunctionsLoaded(Number(process.env.PIXDROBE_PORT)),
]);
