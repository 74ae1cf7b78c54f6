import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../category';
import {
  adaptAppearance,
  getDefaultLengths,
  getHemLengthOptions,
  hasSleeves,
  supportsPattern,
} from './appearanceOptions';
import { SILHOUETTES_BY_CATEGORY, type GarmentAppearance } from './schemas';
import { garmentArbitrary } from './testing/arbitraries';

const STRIPED_SHIRT: GarmentAppearance = {
  silhouette: 'shirt',
  sleeveLength: 'elbow',
  hemLength: 'hip',
  baseColor: '#ffffff',
  pattern: { kind: 'stripes', colors: ['#3d4f86'], texture: 'stripes' },
};

describe('length options', () => {
  it('lists hem lengths from shortest to longest', () => {
    expect(getHemLengthOptions('dress', 'dress')).toEqual(['mini', 'knee', 'midi', 'ankle']);
  });

  it('offers neither a hem nor a pattern for shoes', () => {
    expect([getHemLengthOptions('shoes', 'boot'), supportsPattern('shoes')]).toEqual([[], false]);
  });

  it.each(CATEGORIES)('has defaults that match the options of category %s', (category) => {
    for (const silhouette of SILHOUETTES_BY_CATEGORY[category]) {
      const { sleeveLength, hemLength } = getDefaultLengths(silhouette);
      const options = getHemLengthOptions(category, silhouette);
      expect(sleeveLength !== undefined).toBe(hasSleeves(category));
      expect(options.length > 0 ? options : [undefined]).toContain(hemLength);
    }
  });
});

describe('adaptAppearance', () => {
  it('keeps an appearance that suits its category', () => {
    expect(adaptAppearance(STRIPED_SHIRT, 'top')).toStrictEqual(STRIPED_SHIRT);
  });

  it('keeps colour and pattern but no lengths when a top becomes a bottom', () => {
    const { baseColor, pattern } = STRIPED_SHIRT;
    expect(adaptAppearance(STRIPED_SHIRT, 'bottom')).toStrictEqual({
      silhouette: 'slimTrousers',
      baseColor,
      pattern,
    });
  });

  it('keeps the sleeves when a top becomes a dress', () => {
    expect(adaptAppearance(STRIPED_SHIRT, 'dress').sleeveLength).toBe('elbow');
  });

  it.each([
    ['top', 'shirt', 'ankle', 'thigh'],
    ['dress', 'dress', 'crop', 'mini'],
  ] as const)(
    'clamps the hem of a %s (%s) from %s to %s',
    (category, silhouette, hemLength, expected) => {
      const appearance = { ...STRIPED_SHIRT, silhouette, hemLength };
      expect(adaptAppearance(appearance, category).hemLength).toBe(expected);
    },
  );

  it('is idempotent and returns no undefined value', () => {
    fc.assert(
      fc.property(garmentArbitrary, ({ category, appearance }) => {
        const adapted = adaptAppearance(appearance, category);
        expect(Object.values(adapted)).not.toContain(undefined);
        expect(adaptAppearance(adapted, category)).toStrictEqual(adapted);
      }),
      { seed: 1 },
    );
  });
});
