import { expect, it } from 'vitest';
import { formatScores, labelledPhotosSchema, scoreLabelledPhoto } from './labelledScores';

const LEFT = { x: 0, y: 0, width: 0.5, height: 1 };
const RIGHT = { x: 0.5, y: 0, width: 0.5, height: 1 };
const TEE = {
  name: 'Red tee',
  category: 'top',
  colour: 'Red',
  box: LEFT,
  rotationDegrees: 0,
  appearance: { silhouette: 'vNeckTee', baseColor: '#c4283c' },
} as const;

function reportScores(items: object[], garments: (typeof TEE)[]) {
  const [photo] = labelledPhotosSchema.parse([{ file: '0.jpg', group: 'Photos', items }]);
  return formatScores(scoreLabelledPhoto(photo, garments));
}

it('accepts any silhouette of the labelled type', () => {
  expect(reportScores([{ types: ['tee'] }], [TEE])).toContain('  type: 1/1 (1.000)');
});

it('counts a rejected garment as a wrong pattern', () => {
  expect(reportScores([{ types: ['tee'], patterns: ['solid'] }], [])).toContain(
    '  pattern: 0/1 (0.000)',
  );
});

it('matches several items by their boxes', () => {
  const items = [
    { types: ['tee'], box: LEFT },
    { types: ['tee'], box: RIGHT },
  ];

  expect(reportScores(items, [TEE])).toContain('  found separately: 1/2 (0.500)');
});
