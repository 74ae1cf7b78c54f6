// Usage: npm run evaluate-models -- <data_directory>
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import {
  evaluateGarments,
  evaluateLabelled,
  evaluateRejection,
  evaluateWorn,
} from './evaluation/evaluateBackend';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

const EVALUATIONS = {
  labelled: evaluateLabelled,
  'garments/validation': evaluateGarments,
  'other/validation': evaluateRejection,
  'worn/validation': evaluateWorn,
};

runCommand(['data_directory'], async (dataDirectory) => {
  const backend = createConfiguredBackend({
    environment: process.env,
    modelsDirectory: MODELS_DIRECTORY,
  });
  const evaluations = Object.entries(EVALUATIONS).filter(([subdirectory]) =>
    existsSync(path.join(dataDirectory, subdirectory)),
  );
  if (evaluations.length === 0) {
    throw new Error(
      `data_directory ${dataDirectory} has none of ${Object.keys(EVALUATIONS).join(', ')}`,
    );
  }
  for (const [subdirectory, evaluate] of evaluations) {
    const lines = await evaluate(backend, path.join(dataDirectory, subdirectory));
    console.log(lines.join('\n'));
  }
});
