import { converter, differenceEuclidean, nearest, type Oklab } from 'culori';
import { HAIR_COLORS, SKIN_COLORS } from '../../../../common/sprite/palettes';
import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { normalizeValue } from '../image/statistics';

const SKIN_QUANTILE = 0.6;
const LIT_SKIN_QUANTILE = 0.96;
/**
 * A sprite's skin colour stands for the lit side of a face, which on light skin is up to this much
 * lighter than the rest. Dark skin gets no offset: its brightest pixels are specular highlights.
 */
const MAX_LIT_OFFSET = 0.1;
const DARK_SKIN_LIGHTNESS = 0.6;
const LIGHT_SKIN_LIGHTNESS = 0.65;
const HAIR_QUANTILE = 0.7;
/** Above this lightness, the shadows between strands make hair measure darker and less yellow. */
const DARK_HAIR_LIGHTNESS = 0.38;
const LIGHT_HAIR_GAIN = 1.7;
/** Chroma divided by lightness. */
const MAX_GREY_SATURATION = 0.068;
const GREY_HAIR_LIGHTNESS = 0.75;

const convertToOklab = converter('oklab');
const findNearestHairColors = nearest(
  HAIR_COLORS.map(({ color }) => color),
  differenceEuclidean('oklab'),
);

/** Returns the colour whose channels are the `quantile` (0 to 1) of those of `region`. */
export function measureColor(image: RgbImage, region: Region, quantile: number): Oklab {
  const [r, g, b] = [0, 1, 2].map((channel) => {
    const values = Uint8Array.from(region, (index) => image.data[index * 3 + channel]).sort();
    return values[Math.floor(quantile * (values.length - 1))] / 255;
  });
  return convertToOklab({ mode: 'rgb', r, g, b });
}

/** Returns the lightest palette colour that is not lighter than the lit skin, or else the darkest. */
export function selectSkinColor(image: RgbImage, face: Region): string {
  const faceLightness = measureColor(image, face, SKIN_QUANTILE).l;
  const weight = normalizeValue(faceLightness, DARK_SKIN_LIGHTNESS, LIGHT_SKIN_LIGHTNESS);
  const litLightness = Math.min(
    faceLightness + weight * MAX_LIT_OFFSET,
    measureColor(image, face, LIT_SKIN_QUANTILE).l,
  );
  const match = SKIN_COLORS.find(({ color }) => convertToOklab(color)!.l <= litLightness);
  return (match ?? SKIN_COLORS[SKIN_COLORS.length - 1]).color;
}

export function selectHairColor(image: RgbImage, hair: Region): string {
  const color = measureColor(image, hair, HAIR_QUANTILE);
  if (color.l <= DARK_HAIR_LIGHTNESS) return findNearestHairColors(color)[0];
  const lightness = DARK_HAIR_LIGHTNESS + LIGHT_HAIR_GAIN * (color.l - DARK_HAIR_LIGHTNESS);
  const isGrey = Math.hypot(color.a, color.b) / color.l < MAX_GREY_SATURATION;
  const perceivedColor: Oklab = isGrey
    ? { mode: 'oklab', l: Math.max(lightness, GREY_HAIR_LIGHTNESS), a: 0, b: 0 }
    : { ...color, l: lightness, b: color.b * LIGHT_HAIR_GAIN };
  return findNearestHairColors(perceivedColor)[0];
}
