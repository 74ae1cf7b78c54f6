// Usage: npm run evaluate-models -- <data_directory>
import path from 'node:path';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import { evaluateGarments, evaluateRejection, evaluateWorn } from './evaluation/evaluateBackend';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

const EVALUATIONS = {
  'garments/validation': evaluateGarments,
  'other/validation': evaluateRejection,
  'worn/validation': evaluateWorn,
};

runCommand(['data_directory'], async (dataDirectory) => {
  const backend = createConfiguredBackend({
    environment: process.env,
    modelsDirectory: MODELS_DIRECTORY,
  });
  for (const [subdirectory, evaluate] of Object.entries(EVALUATIONS)) {
    const lines = await evaluate(backend, path.join(dataDirectory, subdirectory));
    console.log(lines.join('\n'));
  }
});
