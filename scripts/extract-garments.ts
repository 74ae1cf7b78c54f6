// Usage: npm run extract-garments -- <input_directory> <output_directory>
import { createConfiguredProvider } from './evaluation/createConfiguredProvider';
import { extractDirectory } from './evaluation/extractDirectory';
import { runCommand } from './evaluation/runCommand';

runCommand(['input_directory', 'output_directory'], (inputDirectory, outputDirectory) =>
  extractDirectory(createConfiguredProvider(), inputDirectory, outputDirectory),
);
