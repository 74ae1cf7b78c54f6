import { expandRectangle, type Rectangle } from '../image/geometry';
import {
  createMask,
  dropFragments,
  findComponents,
  getBoundingRectangle,
  getImageIndex,
  type Region,
} from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { PARSER_LABELS, type ParserLabel } from '../models/modelClasses';
import { readScores, runParser, type ParserOutput } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { resolveOutfit, type PartScores } from './resolveOutfit';

const CROP_MARGIN = 0.05;
const FOREGROUND_WEIGHT = 0.7;
const MIN_FRAGMENT_FRACTION = 0.1;

/** The pixels of each part of one person. `background` is empty. */
export type PersonParts = Record<ParserLabel, Region>;

async function readPartScores(output: ParserOutput): Promise<PartScores> {
  const entries = PARSER_LABELS.map(async (label) => [label, await readScores(output, [label])]);
  return Object.fromEntries(await Promise.all(entries)) as PartScores;
}

/** Moves `background` towards the outline of `person`, which is sharper than the parser's. */
function blendOutline(
  background: Uint8Array,
  image: RgbImage,
  crop: Rectangle,
  person: Region,
): void {
  const personMask = createMask(image, person);
  for (let index = 0; index < background.length; index++) {
    const outlineScore = 255 - personMask.data[getImageIndex(image, crop, index)];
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

/** Splits `person`, a foreground region of `image`, into body parts and garments. */
export async function parsePerson(
  models: VisionModels,
  image: RgbImage,
  person: Region,
): Promise<PersonParts> {
  const crop = expandRectangle(getBoundingRectangle(image, person), CROP_MARGIN, image);
  const scores = await readPartScores(await runParser(models, image, crop));
  blendOutline(scores.background, image, crop, person);
  resolveOutfit(scores);
  const labelIndices = selectLabels(scores);
  const entries = PARSER_LABELS.map((label, labelIndex) => {
    if (label === 'background') return [label, []];
    const components = findComponents(crop, (index) => labelIndices[index] === labelIndex);
    const cropIndices = dropFragments(components, MIN_FRAGMENT_FRACTION).flat();
    return [label, cropIndices.map((index) => getImageIndex(image, crop, index))];
  });
  return Object.fromEntries(entries) as PersonParts;
}
