import { measureWornGarment, type WornMeasurements } from '../appearance/wornMeasurements';
import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { PARSER_LABELS } from '../models/modelClasses';
import type { VisionModels } from '../models/visionModels';
import { compareColors } from './colorHistogram';
import { parsePerson, type PersonParts } from './parsePerson';

/** The garments that the parser reports, each with its minimum share of the person's area. */
const WORN_GARMENTS = [
  { label: 'top', minFraction: 0.03 },
  { label: 'outer', minFraction: 0.06 },
  { label: 'dress', minFraction: 0.05 },
  { label: 'pants', minFraction: 0.03 },
  { label: 'skirt', minFraction: 0.03 },
  { label: 'shoes', minFraction: 0.005 },
  { label: 'bag', minFraction: 0.015 },
  { label: 'hat', minFraction: 0.01 },
] as const;
const MIN_DRESS_COLOR_OVERLAP = 0.7;
const MIN_JACKET_COLOR_OVERLAP = 0.6;
/** An outer layer with less than this share of the dress's area is a fragment, such as a shoulder. */
const MAX_FRAGMENT_RATIO = 0.15;
const MIN_DRESS_LAYER_COLOR_OVERLAP = { fragment: 0.5, layer: 0.75 };

export interface WornGarmentRegion {
  label: (typeof WORN_GARMENTS)[number]['label'];
  region: Region;
  worn: WornMeasurements;
}

/** The parser often splits a dress at the waist, so a top and a skirt of one fabric are a dress. */
export function joinSplitDress(image: RgbImage, parts: PersonParts): PersonParts {
  if (compareColors(image, parts.top, parts.skirt) < MIN_DRESS_COLOR_OVERLAP) return parts;
  return { ...parts, top: [], skirt: [], dress: parts.top.concat(parts.skirt) };
}

/** The parser can split a jacket or a shirt into both layers, so the larger takes their fabric. */
export function joinSplitJacket(image: RgbImage, parts: PersonParts): PersonParts {
  if (compareColors(image, parts.top, parts.outer) < MIN_JACKET_COLOR_OVERLAP) return parts;
  const region = parts.outer.concat(parts.top);
  return parts.top.length > parts.outer.length
    ? { ...parts, top: region, outer: [] }
    : { ...parts, top: [], outer: region };
}

/** The parser can label the bodice of a dress as an outer layer, which then has the dress's fabric. */
export function joinDressLayers(image: RgbImage, parts: PersonParts): PersonParts {
  const kind = parts.outer.length < MAX_FRAGMENT_RATIO * parts.dress.length ? 'fragment' : 'layer';
  const overlap = compareColors(image, parts.dress, parts.outer);
  if (overlap < MIN_DRESS_LAYER_COLOR_OVERLAP[kind]) return parts;
  return { ...parts, outer: [], dress: parts.dress.concat(parts.outer) };
}

/** Finds the garments on `person`, a foreground region of `image`. */
export async function findWornGarments(
  models: VisionModels,
  image: RgbImage,
  person: Region,
): Promise<WornGarmentRegion[]> {
  const { width, height } = image;
  const parsedParts = await parsePerson(models, image, person);
  const parts = joinDressLayers(image, joinSplitJacket(image, joinSplitDress(image, parsedParts)));
  const labels = new Uint8Array(width * height);
  PARSER_LABELS.forEach((label, labelIndex) => {
    for (const index of parts[label]) labels[index] = labelIndex;
  });
  const personArea = Object.values(parts).reduce((area, region) => area + region.length, 0);
  return WORN_GARMENTS.filter(
    ({ label, minFraction }) => parts[label].length > minFraction * personArea,
  ).map(({ label }) => ({
    label,
    region: parts[label],
    worn: measureWornGarment({ width, height, labels }, label),
  }));
}
