import { sum } from 'd3-array';
import { expandRectangle, type Rectangle } from '../image/geometry';
import {
  createMask,
  dropFragments,
  findComponents,
  getBoundingRectangle,
  getImageIndex,
  joinRegions,
  type Region,
} from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { PARSER_LABELS, type ParserLabel } from '../models/modelClasses';
import { measureRegionScores, type RegionScores } from '../models/parserTypes';
import { readScores, runParser, type ParserOutput } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { resolveOutfit, type PartScores } from './resolveOutfit';

const CROP_MARGIN = 0.03;
/** The height of the upper and of the lower section, as a fraction of the crop's. */
const SECTION_FRACTION = 0.62;
const SECTION_WEIGHT = 0.5;
/** A section's weight rises from 0 over this fraction of its height, starting at its cut edge. */
const SECTION_FADE_FRACTION = 0.25;
const FOREGROUND_WEIGHT = 0.5;
/** Intersection over union of the salient region and the parser's foreground. */
const MIN_OUTLINE_OVERLAP = 0.8;
const MIN_PERSON_FRAGMENT_FRACTION = 0.3;
const MIN_FRAGMENT_FRACTION = 0.1;

/** The pixels of each part of one person. `background` is empty. */
export type PersonParts = Record<ParserLabel, Region>;

export interface ParsedPerson {
  parts: PersonParts;
  /** The pixel count of all parts. */
  area: number;
  /** Averages the parser's output over a region of the person. */
  measureScores: (region: Region) => RegionScores;
}

async function readPartScores(output: ParserOutput): Promise<PartScores> {
  const entries = PARSER_LABELS.map(async (label) => [label, await readScores(output, [label])]);
  return Object.fromEntries(await Promise.all(entries)) as PartScores;
}

/** Blends enlarged readings of the upper and lower body into `scores`, the result for `crop`. */
async function blendSections(
  scores: PartScores,
  models: VisionModels,
  image: RgbImage,
  crop: Rectangle,
): Promise<void> {
  const { width } = crop;
  const height = Math.round(crop.height * SECTION_FRACTION);
  for (const firstRow of [0, crop.height - height]) {
    const section = { ...crop, top: crop.top + firstRow, height };
    const sectionScores = await readPartScores(await runParser(models, image, section));
    for (const label of PARSER_LABELS) {
      const plane = scores[label].subarray(firstRow * width);
      const sectionPlane = sectionScores[label];
      for (let row = 0; row < height; row++) {
        const edgeDistance = (firstRow === 0 ? height - row : row) / height;
        const weight = SECTION_WEIGHT * Math.min(1, edgeDistance / SECTION_FADE_FRACTION);
        for (let index = row * width; index < (row + 1) * width; index++) {
          plane[index] += Math.round(weight * (sectionPlane[index] - plane[index]));
        }
      }
    }
  }
}

/** Moves `background` towards the outline of `subject`, which is sharper than the parser's. */
function blendOutline(
  background: Uint8Array,
  image: RgbImage,
  crop: Rectangle,
  subject: Region,
): void {
  const subjectMask = createMask(image, subject);
  for (let index = 0; index < background.length; index++) {
    const outlineScore = 255 - subjectMask.data[getImageIndex(image, crop, index)];
    background[index] += FOREGROUND_WEIGHT * (outlineScore - background[index]);
  }
}

/** Returns, for each pixel, the index in `PARSER_LABELS` of its highest score. */
function selectLabels(scores: PartScores): Uint8Array {
  const labelIndices = new Uint8Array(scores.background.length);
  const bestScores = new Uint8Array(labelIndices.length);
  PARSER_LABELS.forEach((label, labelIndex) => {
    const plane = scores[label];
    for (let index = 0; index < plane.length; index++) {
      if (plane[index] <= bestScores[index]) continue;
      bestScores[index] = plane[index];
      labelIndices[index] = labelIndex;
    }
  });
  return labelIndices;
}

/** Returns the parser's own foreground in `crop`, without its fragments. */
async function findParsedRegion(
  output: ParserOutput,
  image: RgbImage,
  crop: Rectangle,
): Promise<Region> {
  const background = await readScores(output, ['background']);
  const components = findComponents(crop, (index) => background[index] < 128);
  const cropIndices = joinRegions(dropFragments(components, MIN_PERSON_FRAGMENT_FRACTION));
  return cropIndices.map((index) => getImageIndex(image, crop, index));
}

function measureOverlap(image: RgbImage, first: Region, second: Region): number {
  const firstMask = createMask(image, first);
  const sharedArea = sum(second, (index) => firstMask.data[index] / 255);
  return sharedArea / (first.length + second.length - sharedArea);
}

/** Splits the person in `subject`, a foreground region of `image`, into body parts and garments. */
export async function parsePerson(
  models: VisionModels,
  image: RgbImage,
  subject: Region,
): Promise<ParsedPerson> {
  const frameRegion = (region: Region): Rectangle =>
    expandRectangle(getBoundingRectangle(image, region), CROP_MARGIN, image);
  let crop = frameRegion(subject);
  let output = await runParser(models, image, crop);
  // The salient region can include a mirror's frame, or miss a dark garment. The parser then
  // frames the person itself, and its own outline stands.
  const parsedRegion = await findParsedRegion(output, image, crop);
  const hasReliableOutline = measureOverlap(image, subject, parsedRegion) > MIN_OUTLINE_OVERLAP;
  if (!hasReliableOutline && parsedRegion.length > 0) {
    crop = frameRegion(parsedRegion);
    output = await runParser(models, image, crop);
  }

  const scores = await readPartScores(output);
  await blendSections(scores, models, image, crop);
  if (hasReliableOutline) blendOutline(scores.background, image, crop, subject);
  resolveOutfit(scores);
  const labelIndices = selectLabels(scores);
  const entries = PARSER_LABELS.map((label, labelIndex) => {
    if (label === 'background') return [label, []];
    const components = findComponents(crop, (index) => labelIndices[index] === labelIndex);
    const cropIndices = joinRegions(dropFragments(components, MIN_FRAGMENT_FRACTION));
    return [label, cropIndices.map((index) => getImageIndex(image, crop, index))];
  });
  const parts = Object.fromEntries(entries) as PersonParts;
  return {
    parts,
    area: sum(Object.values(parts), ({ length }) => length),
    measureScores: (region) => measureRegionScores(output, image, crop, region),
  };
}
