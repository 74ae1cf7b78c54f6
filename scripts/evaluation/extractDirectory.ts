import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AI_PROVIDER_TIMEOUT_MS } from '../../common/aiJobs';
import { AppError, type ErrorCode } from '../../common/errors';
import type { AiProvider, ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { validatePhoto } from '../../functions/src/ai/validatePhoto';

type CutoutProvider = Pick<AiProvider, 'cutout'>;

/** `file` is the name of the candidate's PNG in the output directory. */
type CandidateRecord = Omit<ExtractedGarment, 'image'> & { file: string };

type PhotoRecord = { candidates: CandidateRecord[]; durationMs: number } | { errorCode: ErrorCode };

async function extractPhoto(
  provider: CutoutProvider,
  photoPath: string,
  outputDirectory: string,
): Promise<PhotoRecord> {
  const signal = AbortSignal.timeout(AI_PROVIDER_TIMEOUT_MS);
  const startTime = performance.now();
  let garments: ExtractedGarment[];
  try {
    const photo = await readFile(photoPath);
    await validatePhoto(photo);
    garments = await provider.cutout(photo, signal);
  } catch (error) {
    if (error instanceof AppError) return { errorCode: error.code };
    console.error(`photoPath ${photoPath} failed:`, error);
    return { errorCode: signal.aborted ? 'aiTimeout' : 'aiFailed' };
  }
  const durationMs = Math.round(performance.now() - startTime);
  const candidates = garments.map(async ({ image, ...garment }, index) => {
    const file = `${path.basename(photoPath)}.${index}.png`;
    await writeFile(path.join(outputDirectory, file), image);
    return { ...garment, file };
  });
  return { candidates: await Promise.all(candidates), durationMs };
}

/** Writes `NAME.json` and the cut-outs to `outputDirectory` for each file `NAME` of `inputDirectory`. */
export async function extractDirectory(
  provider: CutoutProvider,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const { name } of entries.filter((entry) => !entry.isDirectory())) {
    const record = await extractPhoto(provider, path.join(inputDirectory, name), outputDirectory);
    await writeFile(path.join(outputDirectory, `${name}.json`), JSON.stringify(record, null, 2));
    const summary =
      'errorCode' in record
        ? record.errorCode
        : record.candidates.map(({ category }) => category).join(', ');
    console.log(`${name}: ${summary}`);
  }
}
