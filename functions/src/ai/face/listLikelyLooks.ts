import { DEFAULT_AVATAR_TRAITS } from '../../../../common/sprite/defaultAvatar';
import {
  ACCESSORY_COLORS,
  EYE_COLORS,
  HAIR_COLORS,
  LIPSTICK_COLORS,
} from '../../../../common/sprite/palettes';
import type { AvatarTraits } from '../../../../common/sprite/schemas';
import {
  getPaletteColor,
  selectHairColor,
  selectScarfColor,
  selectSkinColor,
} from './selectColors';
import { measureHeadColor, measureSkinColor } from './headColors';
import { OFFERED_EYE_SHAPES } from './lookVariations';
import { rankHairStyles } from './rankHairStyles';
import type { FaceReading } from './readFace';
import {
  getMostProbableClass,
  type TraitClass,
  type TraitProbabilities,
} from './traitProbabilities';

/** Enough for a result and four retries. */
const HAIR_STYLE_COUNT = 15;
/** The headscarf probabilities from which it is the third look, the first, and in every look. */
const HEADSCARF_PROBABILITIES = { possible: 0.15, likely: 0.27, certain: 0.75 };
/** A class that is not the likeliest is offered in another look from this probability. */
const MIN_ALTERNATIVE_PROBABILITY = 0.2;

const BEARDS: Record<TraitClass<'beard'>, AvatarTraits['facialHair']> = {
  goatee: 'goatee',
  short: 'shortBeard',
  full: 'beard',
};
const COVERINGS = { draped: 'headscarf', wrap: 'turban' } as const;

function listPlausibleClasses<Class extends string>(probabilities: Record<Class, number>): Class[] {
  const mostProbable = getMostProbableClass(probabilities);
  const alternatives = (Object.keys(probabilities) as Class[]).filter(
    (name) => name !== mostProbable && probabilities[name] >= MIN_ALTERNATIVE_PROBABILITY,
  );
  return [mostProbable, ...alternatives];
}

function selectFacialHair({ facialHair, beard }: TraitProbabilities): AvatarTraits['facialHair'] {
  const { none, ...kinds } = facialHair;
  if (none >= 0.5) return 'none';
  const kind = getMostProbableClass(kinds);
  if (kind === 'beard') return BEARDS[getMostProbableClass(beard)];
  return kind === 'moustache' ? 'fullMoustache' : kind;
}

function selectGlasses({ glasses, frame }: TraitProbabilities): AvatarTraits['glasses'] {
  const kind = getMostProbableClass(glasses);
  return kind === 'clear' ? getMostProbableClass(frame) : kind;
}

/** Returns the traits that every look shares. */
function selectFaceTraits({ probabilities, canvas }: FaceReading): AvatarTraits {
  const hasTrait = (name: 'grin' | 'lipstick' | 'wrinkles' | 'earrings'): boolean =>
    getMostProbableClass(probabilities[name]) === 'yes';
  const glasses = selectGlasses(probabilities);
  return {
    ...DEFAULT_AVATAR_TRAITS,
    skinColor: selectSkinColor(probabilities.skinTone, measureSkinColor(canvas)),
    faceShape: 'oval',
    eyeShape: OFFERED_EYE_SHAPES[0],
    eyeColor: getPaletteColor(EYE_COLORS, 'Dark brown'),
    facialHair: selectFacialHair(probabilities),
    glasses,
    glassesColor: getPaletteColor(ACCESSORY_COLORS, glasses === 'rimless' ? 'Grey' : 'Black'),
    hairAccessoryColor: getPaletteColor(ACCESSORY_COLORS, 'Black'),
    hasEarrings: hasTrait('earrings'),
    ...(hasTrait('grin') && { hasGrin: true }),
    ...(hasTrait('lipstick') && { lipstickColor: getPaletteColor(LIPSTICK_COLORS, 'Red') }),
    ...(hasTrait('wrinkles') && { hasSmileLines: true }),
  };
}

/** The second look of each three tries the second hair colour, if there is a plausible one. */
function listUncoveredLooks({ probabilities, canvas }: FaceReading): AvatarTraits[] {
  const faceTraits = selectFaceTraits({ probabilities, canvas });
  const measuredColor = measureHeadColor(canvas, 'hair');
  const [firstColor, secondColor = firstColor] = listPlausibleClasses(probabilities.hairColor);
  return rankHairStyles(probabilities, HAIR_STYLE_COUNT).map((hairStyle, index) => {
    const colorClass = index % 3 === 1 ? secondColor : firstColor;
    return {
      ...faceTraits,
      hairStyle,
      hairColor: selectHairColor(colorClass, measuredColor),
      ...(colorClass === 'dyed' && { eyebrowColor: getPaletteColor(HAIR_COLORS, 'Dark brown') }),
    };
  });
}

function listCoveredLooks({ probabilities, canvas }: FaceReading): AvatarTraits[] {
  const faceTraits = selectFaceTraits({ probabilities, canvas });
  const kinds = listPlausibleClasses(probabilities.scarf);
  const fabricColor = measureHeadColor(canvas, kinds[0]);
  // The hair is hidden, but its colour is that of the brows and a beard.
  const isGrey = getMostProbableClass(probabilities.hairColor) === 'grey';
  return kinds.map((kind) => ({
    ...faceTraits,
    hairStyle: COVERINGS[kind],
    hairColor: getPaletteColor(HAIR_COLORS, isGrey ? 'Salt and pepper' : 'Soft black'),
    ...(fabricColor && { hairAccessoryColor: selectScarfColor(fabricColor) }),
  }));
}

/** Maps `reading` onto the sprite's traits. The likeliest look comes first. */
export function listLikelyLooks(reading: FaceReading): AvatarTraits[] {
  const { headscarf } = reading.probabilities.headCovering;
  if (headscarf >= HEADSCARF_PROBABILITIES.certain) return listCoveredLooks(reading);
  const looks = listUncoveredLooks(reading);
  if (headscarf >= HEADSCARF_PROBABILITIES.likely) looks.unshift(...listCoveredLooks(reading));
  else if (headscarf >= HEADSCARF_PROBABILITIES.possible) {
    looks.splice(2, 0, listCoveredLooks(reading)[0]);
  }
  return looks;
}
