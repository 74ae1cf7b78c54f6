import { DEFAULT_AVATAR_TRAITS } from '../../../../common/sprite/defaultAvatar';
import { HAIR_COLORS } from '../../../../common/sprite/palettes';
import type { AvatarTraits, HairStyle } from '../../../../common/sprite/schemas';
import type { Size } from '../image/geometry';
import { getBoundingRectangle, type Region } from '../image/masks';
import { decodePhoto, type RgbImage } from '../image/rgbImage';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { measureColor, selectHairColor, selectSkinColor } from './faceColors';
import { ANALYSIS_SIZE_PX, findSubjects, isPerson } from './findSubjects';
import { parsePerson, type PersonParts } from './parsePerson';

/** Share of the photo. */
const MIN_FACE_FRACTION = 0.01;
// Areas relative to the area of the face.
const MIN_HAIR_RATIO = 0.1;
const MIN_HAT_RATIO = 0.3;
const MIN_LOWER_HAIR_RATIO = 0.08;
const MIN_GLASSES_RATIO = 0.06;
// Positions down from the top of the face, in face heights.
const MOUTH_POSITION = 0.75;
const SHOULDER_POSITION = 1.2;
const MAX_SUNGLASSES_LIGHTNESS = 0.33;
/** Colours the eyebrows when the photo shows no hair. */
const FALLBACK_HAIR_COLOR = HAIR_COLORS[1].color;

function selectHairLength(size: Size, hair: Region, face: Region): HairStyle {
  const { top, height } = getBoundingRectangle(size, face);
  const hasHairBelow = (position: number): boolean =>
    hair.filter((index) => index / size.width > top + position * height).length >
    MIN_LOWER_HAIR_RATIO * face.length;
  if (hasHairBelow(SHOULDER_POSITION)) return 'long';
  return hasHairBelow(MOUTH_POSITION) ? 'bob' : 'short';
}

function describeHair(
  image: RgbImage,
  { hair, hat }: PersonParts,
  face: Region,
): Pick<AvatarTraits, 'hairStyle' | 'hairColor'> {
  if (hair.length < MIN_HAIR_RATIO * face.length) {
    const hasHat = hat.length > MIN_HAT_RATIO * face.length;
    return { hairStyle: hasHat ? 'short' : 'bald', hairColor: FALLBACK_HAIR_COLOR };
  }
  return {
    hairStyle: selectHairLength(image, hair, face),
    hairColor: selectHairColor(image, hair),
  };
}

function selectGlasses(image: RgbImage, glasses: Region, face: Region): AvatarTraits['glasses'] {
  if (glasses.length <= MIN_GLASSES_RATIO * face.length) return 'none';
  return measureColor(image, glasses, 0.6).l < MAX_SUNGLASSES_LIGHTNESS ? 'sun' : 'round';
}

/**
 * Reads skin tone, hair and glasses of the largest person in `photo`; the other traits are the
 * defaults. Resolves to null when the photo shows no face.
 */
export async function describeFace(
  models: VisionModels,
  photo: Buffer,
): Promise<AvatarTraits | null> {
  const image = await decodePhoto(photo, ANALYSIS_SIZE_PX);
  const subjects = await findSubjects(models, image, await predictForeground(models, image));
  const person = subjects.find(isPerson);
  if (!person) return null;
  const parts = await parsePerson(models, image, person.region);
  if (parts.face.length < MIN_FACE_FRACTION * image.width * image.height) return null;

  const face = parts.face.concat(parts.glasses);
  return {
    ...DEFAULT_AVATAR_TRAITS,
    ...describeHair(image, parts, face),
    skinColor: selectSkinColor(image, parts.face),
    glasses: selectGlasses(image, parts.glasses, face),
  };
}
