// Usage: npx tsx scripts/describe-demo-garments.ts && npx prettier --write dev/demo/assets
// Rewrites each demo garment's `appearance` with what the embedded models read from its image. The
// name, category and colour stay, because an item's owner chooses them.
import { readFile, writeFile } from 'node:fs/promises';
import { matchItemColor } from '../common/garments/garmentColors';
import { DEMO_GARMENTS } from '../dev/demo/demoGarments';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

const GARMENT_DIRECTORY = 'dev/demo/assets/garments';

runCommand([], async () => {
  const backend = createConfiguredBackend({ environment: {}, modelsDirectory: MODELS_DIRECTORY });
  const entries = [];
  for (const { file, name, category, colour } of DEMO_GARMENTS) {
    const image = await readFile(`${GARMENT_DIRECTORY}/${file}`);
    const [reading] = await backend.describeGarments(
      [{ category, image }],
      new AbortController().signal,
    );
    const appearance = matchItemColor({ category, appearance: reading }, colour);
    entries.push({ file, name, category, colour, appearance });
  }
  await writeFile(`${GARMENT_DIRECTORY}/garments.json`, JSON.stringify(entries, null, 2));
});
