import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../category';
import { getHemLengthOptions } from './appearanceOptions';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from './defaultAvatar';
import { SKIN_COLORS } from './palettes';
import {
  avatarTraitsSchema,
  bodyTypeSchema,
  expressionSchema,
  poseSchema,
  SILHOUETTES_BY_CATEGORY,
  silhouetteSchema,
  sleeveLengthSchema,
  textureSchema,
  type AvatarTraits,
  type BodyShape,
  type Pattern,
  type WornGarment,
} from './schemas';
import {
  countColorPixels,
  countOpaquePixels,
  createGarment,
  GARMENT_COLOR,
  getMinPairwiseDifference,
  listDifferingPixels,
  listPixelColors,
  renderAvatar,
} from './testing/spriteFixtures';

const GREEN = '#4f9470';

const renderGarments = (...garments: WornGarment[]) => renderAvatar({ garments });
const renderBody = (overrides: Partial<BodyShape>) =>
  renderAvatar({ bodyShape: { ...DEFAULT_BODY_SHAPE, ...overrides } });
const renderTraits = (overrides: Partial<AvatarTraits>) =>
  renderAvatar({ avatarTraits: { ...DEFAULT_AVATAR_TRAITS, ...overrides } });
const renderPattern = (pattern: Pattern) => renderGarments(createGarment('sweater', { pattern }));

describe('figure', () => {
  it('grows with height', () => {
    const topRows = [100, 130, 150, 170, 190, 220].map((heightCm) =>
      Math.floor(listPixelColors(renderBody({ heightCm })).findIndex(Boolean) / 64),
    );
    topRows.slice(1).forEach((row, index) => expect(row).toBeLessThan(topRows[index]));
  });

  it.each(bodyTypeSchema.options)('widens with weight on a %s body', (bodyType) => {
    const areas = [55, 85, 120, 170].map((weightKg) =>
      countOpaquePixels(renderBody({ bodyType, weightKg })),
    );
    areas.slice(1).forEach((area, index) => expect(area).toBeGreaterThan(areas[index] + 20));
  });

  it('draws each body type differently', () => {
    const sprites = bodyTypeSchema.options.map((bodyType) => renderBody({ bodyType }));
    expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(200);
  });

  it('draws each combination of pose and expression differently', () => {
    const sprites = poseSchema.options.flatMap((pose) =>
      expressionSchema.options.map((expression) => renderAvatar({ pose, expression })),
    );
    expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(20);
  });

  it.each(['hairStyle', 'faceShape', 'eyeShape', 'facialHair', 'glasses'] as const)(
    'draws each %s differently',
    (name) => {
      const { options } = avatarTraitsSchema.shape[name];
      const sprites = options.map((value) => renderTraits({ [name]: value }));
      expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(20);
    },
  );

  it.each(SKIN_COLORS.slice(1))('draws $name skin in exactly its colour', ({ color }) => {
    expect(countColorPixels(renderTraits({ skinColor: color }), color)).toBeGreaterThan(150);
  });

  it('draws a headscarf in the accessory colour', () => {
    const sprite = renderTraits({ hairStyle: 'headscarf', hairAccessoryColor: GREEN });
    expect(countColorPixels(sprite, GREEN)).toBeGreaterThan(200);
  });
});

describe('garments', () => {
  it.each(silhouetteSchema.options)('keeps the colour of a %s', (silhouette) => {
    const sprite = renderGarments(createGarment(silhouette));
    expect(countColorPixels(sprite, GARMENT_COLOR)).toBeGreaterThanOrEqual(8);
  });

  it.each(CATEGORIES)('draws each silhouette of category %s differently', (category) => {
    const sprites = SILHOUETTES_BY_CATEGORY[category].map((silhouette) =>
      renderGarments(createGarment(silhouette)),
    );
    expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(10);
  });

  it.each(['tee', 'jeans', 'shorts', 'skirt', 'jacket', 'coat', 'dress'] as const)(
    'draws each hem length of a %s differently',
    (silhouette) => {
      const sprites = getHemLengthOptions(createGarment(silhouette).category, silhouette).map(
        (hemLength) => renderGarments(createGarment(silhouette, { hemLength })),
      );
      expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(20);
    },
  );

  it('draws each sleeve length differently', () => {
    const sprites = sleeveLengthSchema.options.map((sleeveLength) =>
      renderGarments(createGarment('tee', { sleeveLength })),
    );
    expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(20);
  });

  it('shows long sleeves below the short sleeves of an outer garment', () => {
    const jacket = createGarment('zipJacket', { sleeveLength: 'short' });
    const sweater = createGarment('sweater', { baseColor: '#3d4f86', sleeveColor: GREEN });
    expect(countColorPixels(renderGarments(sweater, jacket), GREEN)).toBeGreaterThan(10);
  });

  it('draws worn glasses instead of the glasses of the traits', () => {
    const garments = [createGarment('roundGlasses')];
    const avatarTraits = { ...DEFAULT_AVATAR_TRAITS, glasses: 'sun' as const };
    const sprite = renderAvatar({ avatarTraits, garments });
    expect(listDifferingPixels(sprite, renderAvatar({ garments }))).toEqual([]);
  });
});

describe('patterns', () => {
  it.each(['stripes', 'checks', 'print', 'blocks', 'graphic'] as const)(
    'shows both colours of kind %s',
    (kind) => {
      const sprite = renderPattern({ kind, colors: [GREEN], rows: ['111111', '111111', '000000'] });
      expect(countColorPixels(sprite, GREEN)).toBeGreaterThanOrEqual(12);
      expect(countColorPixels(sprite, GARMENT_COLOR)).toBeGreaterThanOrEqual(12);
    },
  );

  it('draws each texture differently', () => {
    const sprites = textureSchema.options.map((texture) =>
      renderPattern({ kind: 'print', colors: [GREEN, '#ffffff'], texture }),
    );
    expect(getMinPairwiseDifference(sprites)).toBeGreaterThan(20);
  });

  it('draws a pattern without rows or texture as a solid colour', () => {
    const sprite = renderPattern({ kind: 'checks', colors: [GREEN] });
    expect(listDifferingPixels(sprite, renderGarments(createGarment('sweater')))).toEqual([]);
  });

  it.each([
    ['pads ragged rows with the base colour', ['1', '011'], ['100', '011']],
    ['maps digits beyond the colours to the last colour', ['09'], ['01']],
  ])('%s', (_, rows, expectedRows) => {
    const sprite = renderPattern({ kind: 'checks', colors: [GREEN], rows });
    const expected = renderPattern({ kind: 'checks', colors: [GREEN], rows: expectedRows });
    expect(listDifferingPixels(sprite, expected)).toEqual([]);
  });
});
