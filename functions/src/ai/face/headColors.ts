import { greatest, least, range } from 'd3-array';
import { convertToOklab, parseRgb, type Rgb } from '../../../../common/sprite/colorRamps';
import {
  getColorDistance,
  getRankedMeanColor,
  getShadingDistance,
  type Oklab,
} from '../image/oklab';
import type { RgbImage } from '../image/rgbImage';
import { CANVAS_FACE_SIZE_PX, CANVAS_SIZE_PX, PADDING_VALUE } from './faceCanvas';

/** A rectangle on each side of the face's centre line, in face sizes from its centre. */
interface Zone {
  x: [inner: number, outer: number];
  y: [top: number, bottom: number];
}

const CROWN: Zone = { x: [0, 0.25], y: [-0.9, -0.7] };
const HIGH_CROWN: Zone = { x: [0, 0.3], y: [-1.02, -0.8] };
const TEMPLES: Zone = { x: [0.42, 0.54], y: [-0.62, -0.35] };
const HIGH_TEMPLES: Zone = { x: [0.42, 0.58], y: [-0.75, -0.45] };
const CHEEK_SIDES: Zone = { x: [0.48, 0.6], y: [-0.1, 0.45] };
const NECK: Zone = { x: [0, 0.3], y: [0.68, 0.88] };
const SKIN: Zone = { x: [0, 0.25], y: [-0.5, 0.1] };
/** `ranks` is the range of lightness ranks that is averaged. Fabric shows its colour where it is lit. */
const PARTS = {
  hair: { zones: [CROWN, TEMPLES], ranks: [0.2, 0.9] },
  wrap: { zones: [HIGH_CROWN, HIGH_TEMPLES], ranks: [0.5, 1] },
  draped: { zones: [CROWN, CHEEK_SIDES, NECK], ranks: [0.5, 1] },
};
const MAX_SKIN_DISTANCE = 0.09;
const MIN_NON_SKIN_SHARE = 0.3;
const SAMPLE_SPACING = 0.045;

function convertRgb(rgb: Rgb): Oklab {
  const { l, a, b } = convertToOklab(rgb);
  return [l, a, b];
}

function sampleZone({ data }: RgbImage, { x, y }: Zone): Oklab[] {
  const toPixel = (position: number): number =>
    Math.round(CANVAS_SIZE_PX / 2 + position * CANVAS_FACE_SIZE_PX);
  const columns = range(...x, SAMPLE_SPACING).flatMap((value) => [toPixel(value), toPixel(-value)]);
  return range(...y, SAMPLE_SPACING)
    .flatMap((row) => columns.map((column) => (toPixel(row) * CANVAS_SIZE_PX + column) * 3))
    .map((offset) => data.subarray(offset, offset + 3))
    .filter((pixel) => pixel.some((value) => value !== PADDING_VALUE))
    .map((pixel) => convertRgb([...pixel]));
}

const getLightness = ([lightness]: Oklab): number => lightness;

export function measureSkinColor(canvas: RgbImage): Oklab {
  return getRankedMeanColor(sampleZone(canvas, SKIN), getLightness, 0.4, 0.9);
}

/**
 * Returns the commonest colour of `part` other than that of the skin, or null if the photo shows
 * none. Shadows of a colour count towards it.
 */
export function measureHeadColor(canvas: RgbImage, part: keyof typeof PARTS): Oklab | null {
  const { zones, ranks } = PARTS[part];
  const skinColor = measureSkinColor(canvas);
  const samples = zones.flatMap((zone) => sampleZone(canvas, zone));
  const nonSkin = samples.filter((color) => getColorDistance(color, skinColor) > MAX_SKIN_DISTANCE);
  // Blond hair and beige fabric can have the skin's colour.
  const colors = nonSkin.length > MIN_NON_SKIN_SHARE * samples.length ? nonSkin : samples;
  const clusters = colors.map((center) =>
    colors.filter((color) => getShadingDistance(center, color) < 1),
  );
  const largestCluster = greatest(clusters, ({ length }) => length);
  return largestCluster
    ? getRankedMeanColor(largestCluster, getLightness, ranks[0], ranks[1])
    : null;
}

export function parseOklab(hexColor: string): Oklab {
  return convertRgb(parseRgb(hexColor));
}

export function findNearestColor(hexColors: string[], color: Oklab): string {
  return least(hexColors, (hex) => getColorDistance(parseOklab(hex), color)) ?? hexColors[0];
}
