import { measureWornGarment, type WornMeasurements } from '../appearance/wornMeasurements';
import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { PARSER_LABELS } from '../models/modelClasses';
import { selectPartType, selectSleeveLength } from '../models/parserTypes';
import type { VisionModels } from '../models/visionModels';
import { compareColors } from './colorHistogram';
import { parsePerson, type ParsedPerson, type PersonParts } from './parsePerson';

/**
 * The garments that the parser reports, each with its minimum share of the person's area. Those
 * that an outfit can lack also need a minimum mean probability.
 */
const WORN_GARMENTS = [
  { label: 'top', minFraction: 0.03, minScore: 0 },
  { label: 'outer', minFraction: 0.06, minScore: 0 },
  { label: 'dress', minFraction: 0.05, minScore: 0 },
  { label: 'pants', minFraction: 0.03, minScore: 0 },
  { label: 'skirt', minFraction: 0.03, minScore: 0 },
  { label: 'shoes', minFraction: 0.005, minScore: 0 },
  { label: 'bag', minFraction: 0.015, minScore: 0.6 },
  { label: 'hat', minFraction: 0.01, minScore: 0.7 },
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

/** Lists the garments of `person` for which there is enough evidence. */
export function listWornGarments(image: RgbImage, person: ParsedPerson): WornGarmentRegion[] {
  const { width, height } = image;
  const parts = joinDressLayers(image, joinSplitJacket(image, joinSplitDress(image, person.parts)));
  const labels = new Uint8Array(width * height);
  PARSER_LABELS.forEach((label, labelIndex) => {
    for (const index of parts[label]) labels[index] = labelIndex;
  });
  const sleeveLength = selectSleeveLength(
    person.measureScores(parts.top.concat(parts.outer, parts.dress)),
  );
  return WORN_GARMENTS.flatMap(({ label, minFraction, minScore }) => {
    const region = parts[label];
    const scores = person.measureScores(region);
    if (region.length <= minFraction * person.area || scores.parts[label] < minScore) return [];
    const measurements = measureWornGarment({ width, height, labels }, label);
    const type = selectPartType(label, scores);
    return [{ label, region, worn: { ...measurements, type, sleeveLength } }];
  });
}

/** Finds the garments on the person in `subject`, a foreground region of `image`. */
export async function findWornGarments(
  models: VisionModels,
  image: RgbImage,
  subject: Region,
): Promise<WornGarmentRegion[]> {
  return listWornGarments(image, await parsePerson(models, image, subject));
}
