import { cross, sort } from 'd3-array';
import { ACCESSORY_COLORS, HAIR_COLORS } from '../../../../common/sprite/palettes';
import { avatarTraitsSchema, type AvatarTraits } from '../../../../common/sprite/schemas';
import type { TraitName } from '../../../../common/traitCorrections';
import { getColorDistance } from '../image/oklab';
import {
  HAIR_STYLE_PROFILES,
  isHeadCovering,
  UNCOVERED_HAIR_STYLES,
  type UncoveredHairStyle,
} from './hairStyleProfiles';
import { parseOklab } from './headColors';
import type { TraitClass } from './traitProbabilities';

interface TraitChange {
  change: Partial<AvatarTraits>;
  /** How far the change departs from the photo; the costs of combined changes add up. */
  cost: number;
}

/** The network does not read eyes, so each look of a result offers other ones, the plainest first. */
export const OFFERED_EYE_SHAPES = ['small', 'lashed', 'soft'] as const;

const LENGTH_RANKS: Record<TraitClass<'hairLength'>, number> = {
  bald: -1,
  receding: 0,
  buzz: 1,
  short: 2,
  chin: 3.5,
  tied: 4,
  shoulder: 4.5,
  long: 5,
};

const COSTS = {
  hairStyle: 1,
  hairLengthRank: 2,
  hairTexture: 3,
  color: 2,
  colorDistanceUnit: 25,
  eyeShape: 3,
  faceShape: 3,
  eyebrowShape: 2,
};

function getHairStyleCost(from: UncoveredHairStyle, to: UncoveredHairStyle): number {
  const [first, second] = [HAIR_STYLE_PROFILES[from], HAIR_STYLE_PROFILES[to]];
  const rankDistance = Math.abs(LENGTH_RANKS[first.lengths[0]] - LENGTH_RANKS[second.lengths[0]]);
  const isTextureChanged = second.textures?.every((texture) => !first.textures?.includes(texture));
  return (
    COSTS.hairStyle +
    COSTS.hairLengthRank * rankDistance +
    (isTextureChanged ? COSTS.hairTexture : 0)
  );
}

/** Gives `look` the eyes of `lookIndex` in a result, unless its own are fixed or not the plain ones. */
export function varyEyes(
  look: AvatarTraits,
  lookIndex: number,
  fixedNames: TraitName[],
): AvatarTraits {
  if (fixedNames.includes('eyeShape') || look.eyeShape !== OFFERED_EYE_SHAPES[0]) return look;
  return { ...look, eyeShape: OFFERED_EYE_SHAPES[lookIndex] };
}

/**
 * Yields variations of `look` that leave `fixedNames` alone, nearest first: those of the hair, then
 * those of the face. Skin, facial hair, glasses and the wearing of a covering never change.
 */
export function* iterateVariations(
  look: AvatarTraits,
  fixedNames: TraitName[],
): Generator<AvatarTraits> {
  function listChanges<Name extends TraitName, Value extends AvatarTraits[Name]>(
    name: Name,
    values: readonly Value[],
    getCost: (value: Value) => number,
  ): TraitChange[] {
    const changes = values
      .filter((value) => value !== look[name] && !fixedNames.includes(name))
      .map((value) => ({ change: { [name]: value }, cost: getCost(value) }));
    return [{ change: {}, cost: 0 }, ...changes];
  }
  function listColorChanges(name: 'hairColor' | 'hairAccessoryColor'): TraitChange[] {
    const colors = (name === 'hairColor' ? HAIR_COLORS : ACCESSORY_COLORS).map(
      ({ color }) => color,
    );
    return listChanges(name, colors, (color) => {
      const distance = getColorDistance(parseOklab(look[name]), parseOklab(color));
      return COSTS.color + COSTS.colorDistanceUnit * distance;
    });
  }
  const combineChanges = (first: TraitChange[], second: TraitChange[]): TraitChange[] =>
    sort(
      cross(first, second, (one, other) => ({
        change: { ...one.change, ...other.change },
        cost: one.cost + other.cost,
      })),
      ({ cost }) => cost,
    );

  const { hairStyle } = look;
  const hairChanges = isHeadCovering(hairStyle)
    ? sort(listColorChanges('hairAccessoryColor'), ({ cost }) => cost)
    : combineChanges(
        listChanges('hairStyle', UNCOVERED_HAIR_STYLES, (style) =>
          getHairStyleCost(hairStyle, style),
        ),
        listColorChanges('hairColor'),
      );
  const { eyeShape, faceShape, eyebrowShape } = avatarTraitsSchema.shape;
  const faceChanges = [
    listChanges('eyeShape', eyeShape.options, () => COSTS.eyeShape),
    listChanges('faceShape', faceShape.options, () => COSTS.faceShape),
    listChanges('eyebrowShape', eyebrowShape.unwrap().options, () => COSTS.eyebrowShape),
  ].reduce(combineChanges);
  for (const faceChange of faceChanges) {
    for (const hairChange of hairChanges) {
      yield { ...look, ...hairChange.change, ...faceChange.change };
    }
  }
}
