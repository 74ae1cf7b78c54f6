import { buildFunctions } from './buildFunctions';
import { writeFunctionsLockFile } from './writeFunctionsLockFile';

void Promise.all([
  buildFunctions('functions/src/index.ts', 'functions/lib/index.js'),
  writeFunctionsLockFile(),
]);
