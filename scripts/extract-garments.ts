// Usage: npm run extract-garments -- <input_directory> <output_directory>
import { createAiProvider } from '../functions/src/ai/createAiProvider';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import { extractDirectory } from './evaluation/extractDirectory';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

runCommand(['input_directory', 'output_directory'], async (inputDirectory, outputDirectory) => {
  const backend = createConfiguredBackend({
    environment: process.env,
    modelsDirectory: MODELS_DIRECTORY,
  });
  const provider = createAiProvider({ backend });
  await extractDirectory(provider, inputDirectory, outputDirectory);
});
