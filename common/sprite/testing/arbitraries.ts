import * as fc from 'fast-check';
import { CATEGORIES } from '../../category';
import {
  avatarTraitsSchema,
  bodyTypeSchema,
  expressionSchema,
  HEIGHT_RANGE_CM,
  hemLengthSchema,
  MAX_WORN_GARMENT_COUNT,
  patternSchema,
  poseSchema,
  SILHOUETTES_BY_CATEGORY,
  silhouetteSchema,
  sleeveLengthSchema,
  textureSchema,
  WEIGHT_RANGE_KG,
  type AvatarTraits,
  type BodyShape,
  type Figure,
  type Pattern,
  type WornGarment,
} from '../schemas';

const hexColorArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`),
  fc.constantFrom('#000000', '#FFFFFF', '#808080'),
);

function createRangeArbitrary(range: { min: number; max: number }): fc.Arbitrary<number> {
  return fc.oneof(fc.integer(range), fc.constantFrom(range.min, range.max));
}

const traitSchemas = avatarTraitsSchema.shape;
const traitsArbitrary: fc.Arbitrary<AvatarTraits> = fc.record({
  skinColor: hexColorArbitrary,
  faceShape: fc.constantFrom(...traitSchemas.faceShape.options),
  hairStyle: fc.constantFrom(...traitSchemas.hairStyle.options),
  hairColor: hexColorArbitrary,
  hairAccessoryColor: hexColorArbitrary,
  eyeShape: fc.constantFrom(...traitSchemas.eyeShape.options),
  eyeColor: hexColorArbitrary,
  facialHair: fc.constantFrom(...traitSchemas.facialHair.options),
  glasses: fc.constantFrom(...traitSchemas.glasses.options),
  glassesColor: hexColorArbitrary,
  hasEarrings: fc.boolean(),
  eyebrowShape: fc.constantFrom(undefined, ...traitSchemas.eyebrowShape.unwrap().options),
  eyebrowColor: fc.option(hexColorArbitrary, { nil: undefined }),
  lipstickColor: fc.option(hexColorArbitrary, { nil: undefined, freq: 2 }),
  hasGrin: fc.boolean(),
  hasFreckles: fc.boolean(),
  hasSmileLines: fc.boolean(),
  hasForeheadLines: fc.boolean(),
});

const bodyShapeArbitrary: fc.Arbitrary<BodyShape> = fc.record({
  heightCm: createRangeArbitrary(HEIGHT_RANGE_CM),
  weightKg: createRangeArbitrary(WEIGHT_RANGE_KG),
  bodyType: fc.constantFrom(...bodyTypeSchema.options),
});

export const figureArbitrary: fc.Arbitrary<Figure> = fc.record({
  avatarTraits: traitsArbitrary,
  bodyShape: bodyShapeArbitrary,
  pose: fc.constantFrom(...poseSchema.options),
  expression: fc.constantFrom(...expressionSchema.options),
});

/** Includes ragged rows, digits beyond `colors` and patterns without any tile. */
const patternArbitrary: fc.Arbitrary<Pattern> = fc.record(
  {
    kind: fc.constantFrom(...patternSchema.shape.kind.options),
    colors: fc.array(hexColorArbitrary, { minLength: 1, maxLength: 9 }),
    rows: fc.array(fc.stringMatching(/^\d{1,16}$/, { size: 'max' }), {
      minLength: 1,
      maxLength: 32,
      size: 'max',
    }),
    panel: fc.array(fc.stringMatching(/^\d{1,32}$/), { minLength: 1, maxLength: 48 }),
    texture: fc.constantFrom(...textureSchema.options),
    offsetX: fc.integer({ min: -8, max: 8 }),
  },
  { requiredKeys: ['kind', 'colors'] },
);

/** Includes silhouettes and lengths that do not belong to the category. */
export const garmentArbitrary: fc.Arbitrary<WornGarment> = fc
  .constantFrom(...CATEGORIES)
  .chain((category) =>
    fc.record({
      category: fc.constant(category),
      isUnderlayer: fc.boolean(),
      isOpen: fc.boolean(),
      appearance: fc.record(
        {
          silhouette: fc.oneof(
            { weight: 5, arbitrary: fc.constantFrom(...SILHOUETTES_BY_CATEGORY[category]) },
            { weight: 1, arbitrary: fc.constantFrom(...silhouetteSchema.options) },
          ),
          sleeveLength: fc.constantFrom(...sleeveLengthSchema.options),
          hemLength: fc.constantFrom(...hemLengthSchema.options),
          baseColor: hexColorArbitrary,
          accentColor: hexColorArbitrary,
          sleeveColor: hexColorArbitrary,
          pattern: patternArbitrary,
        },
        { requiredKeys: ['silhouette', 'baseColor'] },
      ),
    }),
  );

export const garmentsArbitrary = fc.array(garmentArbitrary, {
  maxLength: MAX_WORN_GARMENT_COUNT,
});
