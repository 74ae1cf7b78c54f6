// Usage: npm run evaluate-faces -- <photos_directory>
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { AppError } from '../common/errors';
import { DEFAULT_BODY_SHAPE } from '../common/sprite/defaultAvatar';
import type { AvatarTraits } from '../common/sprite/schemas';
import { createConfiguredProvider } from './evaluation/createConfiguredProvider';
import { FACE_MEASURES, type FaceLabels } from './evaluation/faceScores';
import { MODELS_DIRECTORY, runCommand } from './evaluation/runCommand';

const LABELS_PATH = path.join(MODELS_DIRECTORY, 'training/faces/labels.tsv');
const SYNTHETIC_REPO_PATTERN = /^(SelfishGene|faker-js)\//;

const provider = createConfiguredProvider();

async function readTestLabels(): Promise<FaceLabels[]> {
  const lines = (await readFile(LABELS_PATH, 'utf8')).split('\n');
  const [columns, ...rows] = lines.map((line) => line.split('\t'));
  return rows
    .map((cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]])))
    .filter(({ split }) => split === 'test');
}

/** Resolves to no looks when the provider finds no face. */
async function generateLooks(photosDirectory: string, labels: FaceLabels): Promise<AvatarTraits[]> {
  const image = sharp(path.join(photosDirectory, labels.repo, labels.path));
  if (labels.region) {
    const [left, top, right, bottom] = labels.region.split(',').map(Number);
    image.extract({ left, top, width: right - left, height: bottom - top });
  }
  const photo = await image.jpeg({ quality: 90 }).toBuffer();
  const request = { photo, bodyShape: DEFAULT_BODY_SHAPE, rejectedTraits: [] };
  try {
    return (await provider.avatar(request, new AbortController().signal)).looks;
  } catch (error) {
    if (error instanceof AppError && error.code === 'noFaceFound') return [];
    throw error;
  }
}

function formatRatio(outcomes: (boolean | undefined)[]): string {
  const counted = outcomes.filter((outcome) => outcome !== undefined);
  return `${counted.filter(Boolean).length}/${counted.length}`;
}

runCommand(['photos_directory'], async (photosDirectory) => {
  const results = [];
  for (const labels of await readTestLabels()) {
    results.push({ labels, looks: await generateLooks(photosDirectory, labels) });
  }
  console.log(`faces found: ${formatRatio(results.map(({ looks }) => looks.length > 0))}`);
  const all = results.filter(({ looks }) => looks.length > 0);
  const real = all.filter(({ labels }) => !SYNTHETIC_REPO_PATTERN.test(labels.repo));
  const rows = Object.entries(FACE_MEASURES).map(([name, measure]) => [
    name,
    {
      all: formatRatio(all.map(({ labels, looks }) => measure(labels, looks))),
      real: formatRatio(real.map(({ labels, looks }) => measure(labels, looks))),
    },
  ]);
  console.table(Object.fromEntries(rows));
});
