import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { PARSER_LABELS } from './modelClasses';
import { measureRegionScores, selectSleeveLength, TYPES_BY_PART } from './parserTypes';
import { PARSER_OUTPUT_SIZE } from './runModels';

const CELL_COUNT = PARSER_OUTPUT_SIZE.width * PARSER_OUTPUT_SIZE.height;
const FIRST_SLEEVE_PLANE_INDEX = PARSER_LABELS.length + Object.values(TYPES_BY_PART).flat().length;

/** Each cell of the region has the probabilities of none, short, elbow and long. */
function readSleeveLength(cells: number[][]) {
  const planes = new Float32Array((FIRST_SLEEVE_PLANE_INDEX + 4) * CELL_COUNT);
  cells.forEach((probabilities, cellIndex) => {
    probabilities.forEach((probability, sleeveIndex) => {
      planes[(FIRST_SLEEVE_PLANE_INDEX + sleeveIndex) * CELL_COUNT + cellIndex] = probability;
    });
  });
  const crop = { left: 0, top: 0, ...PARSER_OUTPUT_SIZE };
  const output = { planes, cropSize: crop };
  return selectSleeveLength(measureRegionScores(output, crop, crop, range(cells.length)));
}

it.each([
  ['none', [0.7, 0.1, 0.1, 0.1]],
  ['short', [0.1, 0.7, 0.1, 0.1]],
  ['elbow', [0.1, 0.1, 0.7, 0.1]],
  ['long', [0.1, 0.1, 0.1, 0.7]],
])('reads the sleeve length %s from its plane', (expectedLength, probabilities) => {
  expect(readSleeveLength([probabilities])).toBe(expectedLength);
});

it('lets a cell that rules out long sleeves outweigh several that favour them', () => {
  const shoulderCell = [0.9, 0.098, 0.001, 0.001];
  const skirtCell = [0.2, 0.05, 0.05, 0.7];

  expect(readSleeveLength([shoulderCell, skirtCell, skirtCell])).toBe('none');
});
