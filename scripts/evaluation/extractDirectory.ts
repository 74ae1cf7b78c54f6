import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AiProvider } from '../../functions/src/ai/AiProvider';
import { processDirectory } from './processDirectory';

/** Writes `NAME.json` and the cut-outs to `outputDirectory` for each file `NAME` of `inputDirectory`. */
export function extractDirectory(
  provider: Pick<AiProvider, 'cutout'>,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  return processDirectory(inputDirectory, outputDirectory, async (photo, signal, photoName) => {
    const startTime = performance.now();
    const garments = await provider.cutout(photo, signal);
    const durationMs = Math.round(performance.now() - startTime);
    const candidates = garments.map(async ({ image, ...garment }, index) => {
      const file = `${photoName}.${index}.png`;
      await writeFile(path.join(outputDirectory, file), image);
      return { ...garment, file };
    });
    return {
      record: { candidates: await Promise.all(candidates), durationMs },
      summary: garments.map(({ category }) => category).join(', '),
    };
  });
}
