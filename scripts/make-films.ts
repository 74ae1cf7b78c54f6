// Usage: npx tsx scripts/make-films.ts <input_directory> <output_directory>
// For `photo.jpg` it writes the preselected film to `photo.jpg.png`, and "Your scene", where there
// is one, to `photo.jpg.own.png`. The avatar wears the photo's clothes, in daylight.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../common/sprite/defaultAvatar';
import type { Figure } from '../common/sprite/schemas';
import { createAiProvider } from '../functions/src/ai/createAiProvider';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

const FIGURE: Figure = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'wave',
  expression: 'smile',
};

runCommand(['input_directory', 'output_directory'], async (inputDirectory, outputDirectory) => {
  const provider = createAiProvider({
    backend: createConfiguredBackend({
      environment: process.env,
      modelsDirectory: MODELS_DIRECTORY,
    }),
  });
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(inputDirectory)) {
    const photo = await readFile(path.join(inputDirectory, fileName));
    const { render, place } = await provider.film(
      { photo, figure: FIGURE, items: null, timeOfDay: 'day' },
      new AbortController().signal,
    );
    const { ownScene, sceneNames, preselectedScene } = place;
    const outputPath = path.join(outputDirectory, fileName);
    await writeFile(`${outputPath}.png`, render);
    if ('image' in ownScene) await writeFile(`${outputPath}.own.png`, ownScene.image, 'base64');
    const refusal = 'refusal' in ownScene ? ownScene.refusal : '';
    console.log([fileName, sceneNames[0], preselectedScene, refusal].join('\t'));
  }
});
