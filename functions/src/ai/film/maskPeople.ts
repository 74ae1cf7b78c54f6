import type { Mask } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { dilateMask } from './dilateMask';
import type { PeopleSegmentation } from './segmentPeople';

/** As fractions of the photo's shorter side. A face's mask can miss hair and ears. */
const PERSON_MARGIN = 0.025;
const FACE_MARGIN = 0.06;
/** The place classifier was trained with this grey in place of people. */
const MASK_GREY = 128;
/** Where the feet of a photo without people are taken to be. */
const DEFAULT_FEET = { x: 0.5, y: 0.93 };

/** A photo that holds no pixel of its people. Everything that makes a film's scene reads only this. */
export interface MaskedPhoto {
  /** Grey wherever `mask` is set. */
  image: RgbImage;
  mask: Mask;
  /** The point between the people's feet, in fractions of the photo. */
  feet: { x: number; y: number };
}

function findFeet({ image, personMask }: PeopleSegmentation): MaskedPhoto['feet'] {
  let columnSum = 0;
  let pixelCount = 0;
  for (let index = 0; index < personMask.length; index++) {
    if (personMask[index] === 0) continue;
    columnSum += index % image.width;
    pixelCount++;
  }
  if (pixelCount === 0) return DEFAULT_FEET;
  return {
    x: columnSum / pixelCount / image.width,
    y: personMask.lastIndexOf(255) / personMask.length,
  };
}

/** Overwrites the people of `segmentation`, and a margin around them, before any resampling. */
export function maskPeople(segmentation: PeopleSegmentation): MaskedPhoto {
  const { width, height } = segmentation.image;
  const addMargin = (mask: Uint8Array, margin: number): Uint8Array =>
    dilateMask(mask, width, Math.ceil(margin * Math.min(width, height)));
  const faceMask = addMargin(segmentation.faceMask, FACE_MARGIN);
  const mask = addMargin(segmentation.personMask, PERSON_MARGIN);
  const data = new Uint8Array(segmentation.image.data);
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0 && faceMask[index] === 0) continue;
    mask[index] = 255;
    data.fill(MASK_GREY, index * 3, index * 3 + 3);
  }
  return {
    image: { width, height, data },
    mask: { width, height, data: mask },
    feet: findFeet(segmentation),
  };
}
