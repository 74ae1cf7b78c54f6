import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { AI_PROVIDER_TIMEOUT_MS } from '../../common/aiJobs';
import { CATEGORIES, type Category } from '../../common/category';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { readMask } from '../../functions/src/ai/embedded/masks';
import { CATEGORY_BY_LABEL, type GarmentLabel } from '../../functions/src/ai/embedded/modelClasses';
import type { InferenceBackend } from '../../functions/src/ai/InferenceBackend';
import { scoreWornPhoto, WORN_GROUPS, type WornScore } from './wornScores';

export type GarmentExtractor = Pick<InferenceBackend, 'extractGarments'>;

/** Resolves to the lines of a report on the JPEG photos under `directory`. */
export type Evaluation = (backend: GarmentExtractor, directory: string) => Promise<string[]>;

interface Extraction {
  photoPath: string;
  garments: ExtractedGarment[];
}

async function* extractPhotos(
  backend: GarmentExtractor,
  directory: string,
): AsyncGenerator<Extraction> {
  const names = await readdir(directory, { recursive: true });
  for (const name of names.filter((name) => name.endsWith('.jpg')).sort()) {
    const photoPath = path.join(directory, name);
    const signal = AbortSignal.timeout(AI_PROVIDER_TIMEOUT_MS);
    yield { photoPath, garments: await backend.extractGarments(await readFile(photoPath), signal) };
  }
}

function formatRate<Row>(rows: Row[], isCounted: (row: Row) => boolean): string {
  const count = rows.filter(isCounted).length;
  return `${count}/${rows.length} (${rows.length > 0 ? (count / rows.length).toFixed(3) : 'n/a'})`;
}

function getLargestCategory(garments: ExtractedGarment[]): Category | undefined {
  const getArea = ({ box }: ExtractedGarment): number => box.width * box.height;
  return [...garments].sort((first, second) => getArea(second) - getArea(first))[0]?.category;
}

/** The name of each photo's directory is its classifier label. A rejection counts as an error. */
export const evaluateGarments: Evaluation = async (backend, directory) => {
  const rows: { expected: Category; isCorrect: boolean; candidateCount: number }[] = [];
  for await (const { photoPath, garments } of extractPhotos(backend, directory)) {
    const expected = CATEGORY_BY_LABEL[path.basename(path.dirname(photoPath)) as GarmentLabel];
    const isCorrect = garments.length > 0 && getLargestCategory(garments) === expected;
    rows.push({ expected, isCorrect, candidateCount: garments.length });
  }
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
  ];
};

export const evaluateRejection: Evaluation = async (backend, directory) => {
  const candidateCounts: number[] = [];
  for await (const { garments } of extractPhotos(backend, directory)) {
    candidateCounts.push(garments.length);
  }
  return [`Non-clothing rejected: ${formatRate(candidateCounts, (count) => count === 0)}`];
};

function formatWornScores(scores: WornScore[]): string {
  const isMatched = (score: WornScore): boolean => score.isMatched;
  const expectedScores = scores.filter((score) => score.isExpected);
  const predictedScores = scores.filter((score) => score.isPredicted);
  return `recall ${formatRate(expectedScores, isMatched)}, precision ${formatRate(predictedScores, isMatched)}`;
}

/** Each `NAME.jpg` has its label map in `NAME.png`. */
export const evaluateWorn: Evaluation = async (backend, directory) => {
  const scores: WornScore[] = [];
  for await (const { photoPath, garments } of extractPhotos(backend, directory)) {
    const labels = await readMask(sharp(photoPath.replace(/\.jpg$/, '.png')).extractChannel(0));
    scores.push(...(await scoreWornPhoto(garments, labels)));
  }
  return [
    `Worn at IoU 0.5: ${formatWornScores(scores)}`,
    ...Object.keys(WORN_GROUPS).map(
      (group) => `  ${group}: ${formatWornScores(scores.filter((score) => score.group === group))}`,
    ),
  ];
};
