import { correctColorCast } from '../correctColorCast';
import type { Background } from '../cropBackground';
import type { LabImage } from '../labImage';
import { convertToPixelArt } from './convertToPixelArt';
import { decorateScene, measureDetail } from './decorateScene';
import { gradeColors } from './gradeColors';
import { removeShading } from './removeShading';
import { smoothStructure } from './smoothStructure';

const CAST_CORRECTION = 0.5;

/** Turns a background whose mask has been filled into pixel art. */
export function filterBackground({ image, mask }: Background): LabImage {
  const evenImage = removeShading(correctColorCast(image, mask, CAST_CORRECTION));
  const smoothImage = smoothStructure(gradeColors(evenImage));
  return decorateScene(convertToPixelArt(smoothImage), measureDetail(smoothImage));
}
