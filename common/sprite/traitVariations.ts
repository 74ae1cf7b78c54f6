import { formatHex } from 'culori/fn';
import { convertToOklab, parseRgb } from './colorRamps';
import { HAIR_COLORS } from './palettes';
import { avatarTraitsSchema, type AvatarTraits, type HairStyle } from './schemas';

interface TraitChange {
  change: Partial<AvatarTraits>;
  /** How far the change departs from the photo; the costs of combined changes add up. */
  cost: number;
}

type UncoveredHairStyle = Exclude<HairStyle, 'headscarf'>;

const HAIR_PROPERTIES: Record<UncoveredHairStyle, { length: number; isCoily: boolean }> = {
  bald: { length: -2, isCoily: false },
  buzz: { length: 1, isCoily: false },
  short: { length: 2, isCoily: false },
  parted: { length: 2, isCoily: false },
  curls: { length: 2, isCoily: true },
  afro: { length: 2.5, isCoily: true },
  bob: { length: 3.5, isCoily: false },
  bun: { length: 3.75, isCoily: false },
  ponytail: { length: 4, isCoily: false },
  locs: { length: 4.5, isCoily: true },
  braids: { length: 5, isCoily: true },
  long: { length: 5, isCoily: false },
  longFringe: { length: 5, isCoily: false },
};

const COSTS = {
  hairStyle: 1,
  hairLengthUnit: 2,
  hairTexture: 3,
  eyeShape: 1.25,
  faceShape: 1.5,
  color: 2,
  colorDistanceUnit: 25,
};

const CHANNEL_LEVELS = [0.19, 0.34, 0.5, 0.66, 0.81, 0.97];
/** An RGB lattice. A headscarf hides most traits, so its colour supplies most variations. */
const HEADSCARF_COLORS = CHANNEL_LEVELS.flatMap((r) =>
  CHANNEL_LEVELS.flatMap((g) => CHANNEL_LEVELS.map((b) => formatHex({ mode: 'rgb', r, g, b }))),
);

/** Returns the unchanged trait at no cost, followed by each other value. */
function listChanges<Name extends keyof AvatarTraits, Value extends AvatarTraits[Name]>(
  traits: AvatarTraits,
  name: Name,
  values: readonly Value[],
  getCost: (value: Value) => number,
): TraitChange[] {
  const changes = values
    .filter((value) => value !== traits[name])
    .map((value) => ({ change: { [name]: value }, cost: getCost(value) }));
  return [{ change: {}, cost: 0 }, ...changes];
}

function listColorChanges(
  traits: AvatarTraits,
  name: 'hairColor' | 'hairAccessoryColor',
  colors: string[],
): TraitChange[] {
  const current = convertToOklab(parseRgb(traits[name]));
  return listChanges(traits, name, colors, (color) => {
    const { l, a, b } = convertToOklab(parseRgb(color));
    const distance = Math.hypot(l - current.l, a - current.a, b - current.b);
    return COSTS.color + COSTS.colorDistanceUnit * distance;
  });
}

function combineChanges(first: TraitChange[], second: TraitChange[]): TraitChange[] {
  return first.flatMap(({ change, cost }) =>
    second.map((other) => ({ change: { ...change, ...other.change }, cost: cost + other.cost })),
  );
}

/** A headscarf is never added or removed. */
function listHairChanges(traits: AvatarTraits): TraitChange[] {
  if (traits.hairStyle === 'headscarf') {
    return listColorChanges(traits, 'hairAccessoryColor', HEADSCARF_COLORS);
  }
  const current = HAIR_PROPERTIES[traits.hairStyle];
  const hairStyles = Object.keys(HAIR_PROPERTIES) as UncoveredHairStyle[];
  const styleChanges = listChanges(traits, 'hairStyle', hairStyles, (hairStyle) => {
    const { length, isCoily } = HAIR_PROPERTIES[hairStyle];
    const textureCost = isCoily === current.isCoily ? 0 : COSTS.hairTexture;
    return COSTS.hairStyle + COSTS.hairLengthUnit * Math.abs(length - current.length) + textureCost;
  });
  const hairColors = HAIR_COLORS.map(({ color }) => color);
  return combineChanges(styleChanges, listColorChanges(traits, 'hairColor', hairColors));
}

/** Returns `traits` and its variations in hair, eye shape and face shape, nearest first. */
export function listTraitVariations(traits: AvatarTraits): AvatarTraits[] {
  const { eyeShape, faceShape } = avatarTraitsSchema.shape;
  const faceChanges = combineChanges(
    listChanges(traits, 'eyeShape', eyeShape.options, () => COSTS.eyeShape),
    listChanges(traits, 'faceShape', faceShape.options, () => COSTS.faceShape),
  );
  return combineChanges(listHairChanges(traits), faceChanges)
    .sort((first, second) => first.cost - second.cost)
    .map(({ change }) => ({ ...traits, ...change }));
}
