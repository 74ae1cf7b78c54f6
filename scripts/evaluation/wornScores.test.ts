import sharp from 'sharp';
import { expect, it } from 'vitest';
import type { Category } from '../../common/category';
import { PARSER_LABELS } from '../../functions/src/ai/models/modelClasses';
import { scoreWornPhoto } from './wornScores';

/** The lower half of the photo is a skirt. */
const LABELS = {
  width: 10,
  height: 10,
  data: new Uint8Array(100).fill(PARSER_LABELS.indexOf('skirt'), 50),
};

async function scoreRectangle(category: Category, y: number, height: number) {
  const image = await sharp({ create: { width: 4, height: 4, channels: 4, background: 'red' } })
    .png()
    .toBuffer();
  const scores = await scoreWornPhoto(
    [{ category, box: { x: 0, y, width: 1, height }, image }],
    LABELS,
  );
  return scores.filter(({ isExpected, isPredicted }) => isExpected || isPredicted);
}

it('matches a cut-out with an IoU of 0.6', async () => {
  expect(await scoreRectangle('bottom', 0.7, 0.3)).toEqual([
    { group: 'bottom', isExpected: true, isPredicted: true, isMatched: true },
  ]);
});

it('does not match a cut-out with an IoU of 0.4', async () => {
  expect(await scoreRectangle('bottom', 0.8, 0.2)).toEqual([
    { group: 'bottom', isExpected: true, isPredicted: true, isMatched: false },
  ]);
});

it('counts a wrong category as a miss and a false positive', async () => {
  expect(await scoreRectangle('dress', 0.5, 0.5)).toEqual([
    { group: 'bottom', isExpected: true, isPredicted: false, isMatched: false },
    { group: 'dress', isExpected: false, isPredicted: true, isMatched: false },
  ]);
});
