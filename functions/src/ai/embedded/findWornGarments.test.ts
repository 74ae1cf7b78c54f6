import { describe, expect, it } from 'vitest';
import { createTestImage } from '../../../../tests/support/server/createTestImage';
import type { Region } from '../image/masks';
import { PARSER_LABELS } from '../models/modelClasses';
import { joinDressLayers, joinSplitDress, joinSplitJacket } from './findWornGarments';
import type { PersonParts } from './parsePerson';

describe('split garments', () => {
  const emptyParts = Object.fromEntries(
    PARSER_LABELS.map((label): [string, Region] => [label, []]),
  );
  const parts = { ...emptyParts, top: [0], skirt: [1] } as PersonParts;

  it('joins a top and a skirt of one colour', () => {
    const image = createTestImage(1, 2, () => '#aa2233');

    expect(joinSplitDress(image, parts)).toMatchObject({ top: [], skirt: [], dress: [0, 1] });
  });

  it('joins a jacket and a top of one colour', () => {
    const image = createTestImage(1, 2, () => '#c8b48c');

    expect(joinSplitJacket(image, { ...parts, skirt: [], outer: [1] })).toMatchObject({
      top: [],
      outer: [1, 0],
    });
  });

  it('joins a small outer layer to a top of the same colour', () => {
    const image = createTestImage(1, 3, () => '#c8b48c');

    const joinedParts = joinSplitJacket(image, { ...parts, top: [0, 1], skirt: [], outer: [2] });

    expect(joinedParts).toMatchObject({ top: [2, 0, 1], outer: [] });
  });

  it.each([
    ['the same', '#aa2233', []],
    ['another', '#ffffff', [0]],
  ])('resolves an outer layer of %s colour over a dress', (_, outerColor, expectedOuter) => {
    const image = createTestImage(1, 2, (_, y) => (y === 0 ? outerColor : '#aa2233'));

    const { outer } = joinDressLayers(image, { ...parts, outer: [0], dress: [1] });

    expect(outer).toEqual(expectedOuter);
  });

  it('keeps a top and a skirt of different colours', () => {
    const image = createTestImage(1, 2, (_, y) => (y === 0 ? '#ffffff' : '#aa2233'));

    expect(joinSplitDress(image, parts)).toMatchObject({ top: [0], skirt: [1], dress: [] });
  });
});
