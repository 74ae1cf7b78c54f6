// Usage: npm run describe-faces -- <input_directory> <output_directory>
import { createConfiguredProvider } from './evaluation/createConfiguredProvider';
import { describeDirectory } from './evaluation/describeDirectory';
import { runCommand } from './evaluation/runCommand';

runCommand(['input_directory', 'output_directory'], (inputDirectory, outputDirectory) =>
  describeDirectory(createConfiguredProvider(), inputDirectory, outputDirectory),
);
