// Usage: npx tsx scripts/make-films.ts <input_directory> <output_directory>
// For `photo.jpg` it writes the preselected film to `photo.jpg.png`, and "Your scene", where there
// is one, to `photo.jpg.own.png`. The avatar wears the photo's clothes, in daylight.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../common/sprite/defaultAvatar';
import type { Figure } from '../common/sprite/schemas';
import { createConfiguredProvider } from './evaluation/createConfiguredProvider';
import { processDirectory } from './evaluation/processDirectory';
import { runCommand } from './evaluation/runCommand';

const FIGURE: Figure = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'wave',
  expression: 'smile',
};

runCommand(['input_directory', 'output_directory'], (inputDirectory, outputDirectory) => {
  const provider = createConfiguredProvider();
  return processDirectory(inputDirectory, outputDirectory, async (photo, signal, name) => {
    const request = { photo, figure: FIGURE, items: null, timeOfDay: 'day' } as const;
    const film = await provider.film(request, signal);
    const { ownScene, ...record } = film.place;
    const outputPath = path.join(outputDirectory, name);
    await writeFile(`${outputPath}.png`, film.render);
    if ('image' in ownScene) await writeFile(`${outputPath}.own.png`, ownScene.image, 'base64');
    const refusal = 'refusal' in ownScene ? ownScene.refusal : null;
    return { record: { ...record, refusal }, summary: record.preselectedScene };
  });
});
