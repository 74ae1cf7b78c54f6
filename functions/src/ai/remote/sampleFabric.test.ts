import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import type { Pattern } from '../../../../common/sprite/schemas';
import { sampleFabric } from './sampleFabric';

const CUTOUT_PATH = path.join(__dirname, '../../../../dev/demo/assets/garments/graphic-tee.webp');

async function sampleTee(pattern?: Pattern) {
  const appearance = { silhouette: 'tee', baseColor: '#222222', pattern } as const;
  return sampleFabric({ category: 'top', appearance }, await readFile(CUTOUT_PATH));
}

it('samples a graphic that the service named', async () => {
  const { pattern } = await sampleTee({ kind: 'graphic', colors: ['#ffffff'], rows: ['1'] });

  expect(pattern?.panel).toHaveLength(16);
});

it('leaves a garment plain that the service called plain', async () => {
  expect(await sampleTee()).toEqual({ silhouette: 'tee', baseColor: '#222222' });
});
