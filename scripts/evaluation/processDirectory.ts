import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AI_PROVIDER_TIMEOUT_MS } from '../../common/aiJobs';
import { AppError, type ErrorCode } from '../../common/errors';
import { validatePhoto } from '../../functions/src/ai/validatePhoto';

/** `summary` is logged, and `record` is written. */
interface PhotoOutcome {
  record: object;
  summary: string;
}

type PhotoProcessor = (photo: Buffer, signal: AbortSignal, name: string) => Promise<PhotoOutcome>;

function describeFailure(errorCode: ErrorCode): PhotoOutcome {
  return { record: { errorCode }, summary: errorCode };
}

async function processFile(photoPath: string, processPhoto: PhotoProcessor): Promise<PhotoOutcome> {
  const signal = AbortSignal.timeout(AI_PROVIDER_TIMEOUT_MS);
  try {
    const photo = await readFile(photoPath);
    await validatePhoto(photo);
    return await processPhoto(photo, signal, path.basename(photoPath));
  } catch (error) {
    if (error instanceof AppError) return describeFailure(error.code);
    console.error(`photoPath ${photoPath} failed:`, error);
    return describeFailure(signal.aborted ? 'aiTimeout' : 'aiFailed');
  }
}

/**
 * Writes `NAME.json` to `outputDirectory` for each file `NAME` of `inputDirectory`: the record of
 * `processPhoto`, or `{ errorCode }` as a job would fail.
 */
export async function processDirectory(
  inputDirectory: string,
  outputDirectory: string,
  processPhoto: PhotoProcessor,
): Promise<void> {
  const entries = await readdir(inputDirectory, { withFileTypes: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const { name } of entries.filter((entry) => !entry.isDirectory())) {
    const { record, summary } = await processFile(path.join(inputDirectory, name), processPhoto);
    await writeFile(path.join(outputDirectory, `${name}.json`), JSON.stringify(record, null, 2));
    console.log(`${name}: ${summary}`);
  }
}
