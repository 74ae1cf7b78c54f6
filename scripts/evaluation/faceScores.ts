import { nameColor } from '../../common/garments/nameColor';
import { SKIN_COLORS } from '../../common/sprite/palettes';
import type { AvatarTraits } from '../../common/sprite/schemas';
import {
  HAIR_STYLE_PROFILES,
  isBraided,
  isHeadCovering,
} from '../../functions/src/ai/face/hairStyleProfiles';

/** A row of `labels.tsv`, by column name. */
export type FaceLabels = Record<string, string>;

/** Whether `looks` pass, or undefined where the measure does not apply to `labels`. */
type Measure = (labels: FaceLabels, looks: AvatarTraits[]) => boolean | undefined;

const getSkinIndex = (hexColor: string): number =>
  SKIN_COLORS.findIndex(({ color }) => color === hexColor);
const findSkinIndex = (colorName: string): number =>
  SKIN_COLORS.findIndex(({ name }) => name === colorName);
/** The lightest palette entries of the labelled tones 3 and 4. */
const [TAN_INDEX, DARK_INDEX] = ['Golden', 'Sienna'].map(findSkinIndex);

const getProfile = ({
  hairStyle,
}: AvatarTraits): (typeof HAIR_STYLE_PROFILES)['bob'] | undefined =>
  isHeadCovering(hairStyle) ? undefined : HAIR_STYLE_PROFILES[hairStyle];
const hasLength = (look: AvatarTraits, length: string): boolean =>
  getProfile(look)?.lengths[0] === length;
const hasBraids = ({ hairStyle }: AvatarTraits): boolean => isBraided(hairStyle);

function getGlassesClass({ glasses }: AvatarTraits): string {
  return glasses === 'none' || glasses === 'sun' ? glasses : 'clear';
}

function getFacialHairClass({ facialHair }: AvatarTraits): string {
  if (facialHair === 'none' || facialHair === 'stubble') return facialHair;
  return facialHair === 'moustache' || facialHair === 'fullMoustache' ? 'moustache' : 'beard';
}

/** Restricts `isPassed` to the rows whose `column` has one of `values`, or any value. */
function measureRows(
  column: string,
  values: string[] | 'any',
  isPassed: (looks: AvatarTraits[], label: string) => boolean,
): Measure {
  return ({ [column]: label }, looks) =>
    (values === 'any' ? label : values.includes(label)) ? isPassed(looks, label) : undefined;
}

export const FACE_MEASURES: Record<string, Measure> = {
  'hair length, any look': measureRows('hair_length', 'any', (looks, label) =>
    looks.some((look) => hasLength(look, label)),
  ),
  'hair length, first look': measureRows('hair_length', 'any', ([look], label) =>
    hasLength(look, label),
  ),
  'short hair not tied, first look': measureRows(
    'hair_length',
    ['short'],
    ([look]) => !hasLength(look, 'tied'),
  ),
  'other hair not braided, any look': measureRows(
    'hair_texture',
    ['straight', 'wavy', 'curly', 'coily'],
    (looks) => !looks.some(hasBraids),
  ),
  'braids or locs, any look': measureRows('hair_texture', ['braids'], (looks) =>
    looks.some(hasBraids),
  ),
  'braids or locs, first look': measureRows('hair_texture', ['braids'], ([look]) =>
    hasBraids(look),
  ),
  glasses: measureRows('glasses', 'any', ([look], label) => getGlassesClass(look) === label),
  'glasses found': measureRows('glasses', ['clear', 'sun'], ([look]) => look.glasses !== 'none'),
  'facial hair, four classes': measureRows(
    'facial_hair',
    'any',
    ([look], label) => getFacialHairClass(look) === label,
  ),
  'facial hair, present or not': measureRows(
    'facial_hair',
    'any',
    ([look], label) => (look.facialHair === 'none') === (label === 'none'),
  ),
  'beard or moustache found': measureRows(
    'facial_hair',
    ['beard', 'moustache'],
    ([look]) => look.facialHair !== 'none',
  ),
  headscarf: measureRows(
    'head_covering',
    'any',
    ([look], label) => isHeadCovering(look.hairStyle) === (label === 'headscarf'),
  ),
  'headscarf found': measureRows('head_covering', ['headscarf'], ([look]) =>
    isHeadCovering(look.hairStyle),
  ),
  'scarf colour, first look': ({ scarf_color: label }, [look]) =>
    label && isHeadCovering(look.hairStyle)
      ? nameColor(look.hairAccessoryColor).toLowerCase() === label
      : undefined,
  'dark skin not lightened': measureRows(
    'skin_tone',
    ['4', '5'],
    ([look]) => getSkinIndex(look.skinColor) >= DARK_INDEX,
  ),
  'fair skin not tanned': measureRows(
    'skin_tone',
    ['1'],
    ([look]) => getSkinIndex(look.skinColor) < TAN_INDEX,
  ),
  'light-brown skin not made dark': measureRows(
    'skin_tone',
    ['2'],
    ([look]) => getSkinIndex(look.skinColor) < DARK_INDEX,
  ),
};
