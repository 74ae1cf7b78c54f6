import { converter } from 'culori';
import { median } from 'd3-array';
import type { GarmentAppearance, Silhouette, WornGarment } from '../../../../common/sprite/schemas';
import { createMask, findComponents, type Region } from '../image/masks';
import { formatFabricColor, type Oklab } from '../image/oklab';
import type { RgbImage } from '../image/rgbImage';
import type { ParserLabel } from '../models/modelClasses';
import type { ParserType } from '../models/parserTypes';
import type { ParsedPerson } from './parsePerson';

interface AccessoryRule {
  part: ParserLabel;
  type: ParserType;
  silhouette: Silhouette;
  /** Of the person's area. */
  minFraction: number;
}

/** Of two accessories on one layer, the avatar wears the first. */
const ACCESSORY_RULES: AccessoryRule[] = [
  { part: 'accessory', type: 'scarf', silhouette: 'scarf', minFraction: 0.02 },
  { part: 'accessory', type: 'belt', silhouette: 'belt', minFraction: 0.004 },
  { part: 'accessory', type: 'tie', silhouette: 'tie', minFraction: 0.003 },
  { part: 'accessory', type: 'necklace', silhouette: 'beadNecklace', minFraction: 0.01 },
  { part: 'accessory', type: 'necklace', silhouette: 'necklace', minFraction: 0.003 },
  { part: 'glasses', type: 'sunglasses', silhouette: 'sunglasses', minFraction: 0.002 },
];
const MIN_PART_SCORE = 0.7;
const MIN_TYPE_SCORE = 0.7;
/** Less legwear, as a share of the person's area, is socks. */
const MIN_TIGHTS_FRACTION = 0.04;
/** Tights and sunglasses are at most this light, relative to the wearer's face. */
const MAX_RELATIVE_LIGHTNESS = 0.65;

const convertToOklab = converter('oklab');

function measureMedianColor({ data }: RgbImage, region: Region): Oklab {
  const [r, g, b] = [0, 1, 2].map(
    (channel) => median(region, (index) => data[index * 3 + channel]) ?? 0,
  );
  const color = convertToOklab({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });
  return [color.l, color.a, color.b];
}

/** Finds the pieces that the avatar can wear, but that are too small or hidden to cut out. */
export function findWornAccessories(image: RgbImage, person: ParsedPerson): WornGarment[] {
  const { parts, area, measureScores } = person;
  const createAppearance = (silhouette: Silhouette, region: Region): GarmentAppearance => ({
    silhouette,
    baseColor: formatFabricColor(measureMedianColor(image, region)),
  });
  // Bare legs in shade pass for tights, and clear glasses for sunglasses.
  const [faceLightness] = measureMedianColor(image, parts.face);
  const isDark = (region: Region): boolean =>
    measureMedianColor(image, region)[0] < faceLightness * MAX_RELATIVE_LIGHTNESS;

  const glasses = isDark(parts.glasses) ? parts.glasses : [];
  const mask = createMask(image, parts.accessory.concat(glasses));
  const accessories = findComponents(image, (index) => mask.data[index] > 0).flatMap((region) => {
    const scores = measureScores(region);
    return ACCESSORY_RULES.filter(
      ({ part, type, minFraction }) =>
        region.length > minFraction * area &&
        scores.parts[part] > MIN_PART_SCORE &&
        scores.types[type] > MIN_TYPE_SCORE,
    ).map(({ silhouette }): WornGarment => ({
      category: 'accessory',
      appearance: createAppearance(silhouette, region),
    }));
  });

  const { legwear } = parts;
  if (legwear.length < MIN_TIGHTS_FRACTION * area || !isDark(legwear)) return accessories;
  const appearance = createAppearance('leggings', legwear);
  return [...accessories, { category: 'bottom', appearance, isUnderlayer: true }];
}
