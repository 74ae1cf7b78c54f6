import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { AI_PROVIDER_TIMEOUT_MS } from '../../common/aiJobs';
import { CATEGORIES, type Category } from '../../common/category';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { readMask } from '../../functions/src/ai/image/masks';
import type { InferenceBackend } from '../../functions/src/ai/InferenceBackend';
import { formatRate } from './formatRate';
import { formatScores, labelledPhotosSchema, scoreLabelledPhoto } from './labelledScores';
import { scoreWornPhoto, WORN_GROUPS, type WornScore } from './wornScores';

/** The labels of clothing-dataset-small. */
const CATEGORIES_BY_DIRECTORY: Partial<Record<string, Category>> = {
  't-shirt': 'top',
  shirt: 'top',
  longsleeve: 'top',
  outwear: 'outer',
  pants: 'bottom',
  shorts: 'bottom',
  skirt: 'bottom',
  dress: 'dress',
  shoes: 'shoes',
  bag: 'bag',
  hat: 'accessory',
};

export type GarmentExtractor = Pick<InferenceBackend, 'extractGarments'>;

/** Resolves to the lines of a report on the JPEG photos under `directory`. */
export type Evaluation = (backend: GarmentExtractor, directory: string) => Promise<string[]>;

interface ScoredPhotos<Row> {
  rows: Row[];
  /** One line of the report for each photo that has no row. */
  failureLines: string[];
}

async function scorePhotos<Row>(
  backend: GarmentExtractor,
  directory: string,
  scorePhoto: (garments: ExtractedGarment[], photoPath: string) => Row | Promise<Row>,
): Promise<ScoredPhotos<Row>> {
  const rows: Row[] = [];
  const failureLines: string[] = [];
  const names = await readdir(directory, { recursive: true });
  for (const name of names.filter((name) => name.endsWith('.jpg')).sort()) {
    const photoPath = path.join(directory, name);
    const signal = AbortSignal.timeout(AI_PROVIDER_TIMEOUT_MS);
    try {
      const garments = await backend.extractGarments(await readFile(photoPath), signal);
      rows.push(await scorePhoto(garments, photoPath));
    } catch (error) {
      failureLines.push(`Excluded from these rates: ${name} failed with ${String(error)}`);
    }
  }
  return { rows, failureLines };
}

function getLargestCategory(garments: ExtractedGarment[]): Category | undefined {
  const getArea = ({ box }: ExtractedGarment): number => box.width * box.height;
  return [...garments].sort((first, second) => getArea(second) - getArea(first))[0]?.category;
}

/** The name of each photo's directory is its label. A rejection counts as an error. */
export const evaluateGarments: Evaluation = async (backend, directory) => {
  const { rows, failureLines } = await scorePhotos(backend, directory, (garments, photoPath) => {
    const expected = CATEGORIES_BY_DIRECTORY[path.basename(path.dirname(photoPath))];
    const isCorrect = garments.length > 0 && getLargestCategory(garments) === expected;
    return { expected, isCorrect, candidateCount: garments.length };
  });
  const categoryLines = CATEGORIES.flatMap((category) => {
    const categoryRows = rows.filter(({ expected }) => expected === category);
    if (categoryRows.length === 0) return [];
    return `  ${category}: ${formatRate(categoryRows, (row) => row.isCorrect)}`;
  });
  return [
    `Category accuracy: ${formatRate(rows, (row) => row.isCorrect)}`,
    ...categoryLines,
    `Garments rejected: ${formatRate(rows, (row) => row.candidateCount === 0)}`,
    `Garments with extra candidates: ${formatRate(rows, (row) => row.candidateCount > 1)}`,
    ...failureLines,
  ];
};

/** `photos.json` describes each photo of the directory. */
export const evaluateLabelled: Evaluation = async (backend, directory) => {
  const json = await readFile(path.join(directory, 'photos.json'), 'utf8');
  const photos = new Map(
    labelledPhotosSchema.parse(JSON.parse(json)).map((photo) => [photo.file, photo]),
  );
  const { rows, failureLines } = await scorePhotos(backend, directory, (garments, photoPath) =>
    scoreLabelledPhoto(photos.get(path.basename(photoPath))!, garments),
  );
  return [...formatScores(rows.flat()), ...failureLines];
};

export const evaluateRejection: Evaluation = async (backend, directory) => {
  const { rows, failureLines } = await scorePhotos(backend, directory, ({ length }) => length);
  return [
    `Non-clothing rejected: ${formatRate(rows, (candidateCount) => candidateCount === 0)}`,
    ...failureLines,
  ];
};

function formatWornScores(scores: WornScore[]): string {
  const isMatched = (score: WornScore): boolean => score.isMatched;
  const expectedScores = scores.filter((score) => score.isExpected);
  const predictedScores = scores.filter((score) => score.isPredicted);
  return `recall ${formatRate(expectedScores, isMatched)}, precision ${formatRate(predictedScores, isMatched)}`;
}

/** Each `NAME.jpg` has its label map in `NAME.png`. */
export const evaluateWorn: Evaluation = async (backend, directory) => {
  const { rows, failureLines } = await scorePhotos(
    backend,
    directory,
    async (garments, photoPath) => {
      const labels = await readMask(sharp(photoPath.replace(/\.jpg$/, '.png')).extractChannel(0));
      return scoreWornPhoto(garments, labels);
    },
  );
  const scores = rows.flat();
  return [
    `Worn at IoU 0.5: ${formatWornScores(scores)}`,
    ...Object.keys(WORN_GROUPS).map(
      (group) => `  ${group}: ${formatWornScores(scores.filter((score) => score.group === group))}`,
    ),
    ...failureLines,
  ];
};
