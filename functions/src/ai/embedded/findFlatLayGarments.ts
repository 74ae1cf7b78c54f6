import type { Size } from '../image/geometry';
import type { Mask, Region } from '../image/masks';
import { openRgbImage, type RgbImage } from '../image/rgbImage';
import {
  CLASSIFIER_LABELS,
  FLAT_LAY_LABELS,
  selectBestLabel,
  type FlatLayLabel,
} from '../models/modelClasses';
import { predictProbabilities, type Probabilities } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { compareColors } from './colorHistogram';
import { combineClassifiers } from './combineClassifiers';
import {
  classifyRegion,
  findForegroundRegions,
  findSubjects,
  isPerson,
  type Subject,
} from './findSubjects';
import { refineForeground } from './refineForeground';
import { removeHangerHook } from './removeHangerHook';

// Probabilities of the class 'other'.
const SUSPECTED_OTHER = 0.28;
const LIKELY_OTHER = 0.55;
// Probabilities of the best garment class.
const LIKELY_GARMENT = 0.5;
const CONFIDENT_GARMENT = 0.8;
const MIN_PAIR_AREA_RATIO = 0.5;
const MIN_PAIR_COLOR_OVERLAP = 0.5;
/** A smaller foreground in a photo that as a whole shows a garment is only a detail of it. */
const MAX_DETAIL_FRACTION = 0.05;
const CENTER_MARGIN = 0.04;
/** The photo is one view, and the subject's crop and its mirror image are two. */
const PHOTO_VIEW_WEIGHT = 1 / 3;
const SMALL_ITEM_LABELS: FlatLayLabel[] = ['hat', 'shoes', 'bag'];
/** The classifier spreads a dress's probability over the tops and the skirt that it resembles. */
const DRESS_WEIGHT = 1.6;

export interface FlatLayGarment {
  label: FlatLayLabel;
  region: Region;
}

export function selectLabel(probabilities: Probabilities): FlatLayLabel {
  return selectBestLabel(
    { ...probabilities, dress: probabilities.dress * DRESS_WEIGHT },
    FLAT_LAY_LABELS,
  );
}

function getConfidence(probabilities: Probabilities): number {
  return probabilities[selectLabel(probabilities)];
}

/** A doubtful subject counts as clothing only when the photo as a whole looks like clothing. */
function isGarment(subject: Subject, photoProbabilities: Probabilities): boolean {
  const { probabilities } = subject;
  if (isPerson(subject) || probabilities.other > LIKELY_OTHER) return false;
  if (probabilities.other > SUSPECTED_OTHER) return photoProbabilities.other <= SUSPECTED_OTHER;
  return photoProbabilities.other <= LIKELY_OTHER || getConfidence(probabilities) >= LIKELY_GARMENT;
}

/** Adds the whole photo as a view of its only subject. Empty when the views suggest no garment. */
function confirmSoleGarment(subject: Subject, photoProbabilities: Probabilities): Subject[] {
  const probabilities = { ...subject.probabilities };
  for (const label of CLASSIFIER_LABELS) {
    probabilities[label] += PHOTO_VIEW_WEIGHT * (photoProbabilities[label] - probabilities[label]);
  }
  const isDoubtful = getConfidence(subject.probabilities) < CONFIDENT_GARMENT;
  return isDoubtful && probabilities.other > SUSPECTED_OTHER ? [] : [{ ...subject, probabilities }];
}

/** The whole photo is a view of its only subject, unless that is a mere detail. */
function hasSoleSubject({ width, height }: Size, subjects: Subject[]): boolean {
  return subjects.length === 1 && subjects[0].region.length >= MAX_DETAIL_FRACTION * width * height;
}

function createGarment(size: Size, { region, probabilities }: Subject): FlatLayGarment {
  const label = selectLabel(probabilities);
  if (SMALL_ITEM_LABELS.includes(label)) return { label, region };
  return { label, region: removeHangerHook(size, region) };
}

function isSmallItem({ probabilities }: Subject): boolean {
  return SMALL_ITEM_LABELS.includes(selectLabel(probabilities));
}

function isShoe({ probabilities }: Subject): boolean {
  return selectLabel(probabilities) === 'shoes';
}

/** Two shoes of a pair, or two halves of an open jacket, have similar colours and areas. */
function isSameItem(image: RgbImage, larger: Subject, smaller: Subject): boolean {
  const subjects = [larger, smaller];
  // One shoe of a pair, or half a jacket, is often misread as a small item with some confidence.
  const minConfidence = subjects.some(isSmallItem) ? CONFIDENT_GARMENT : LIKELY_GARMENT;
  const hasWholeGarment = subjects.some(
    (subject) => !isShoe(subject) && getConfidence(subject.probabilities) >= minConfidence,
  );
  return (
    !hasWholeGarment &&
    smaller.region.length >= MIN_PAIR_AREA_RATIO * larger.region.length &&
    compareColors(image, larger.region, smaller.region) >= MIN_PAIR_COLOR_OVERLAP
  );
}

/** A crop around two distant shoes shows mostly floor, so the clearer shoe may decide instead. */
async function joinSubjects(
  models: VisionModels,
  image: RgbImage,
  subjects: Subject[],
): Promise<Subject> {
  const region = subjects.flatMap((subject) => subject.region);
  const [shoe] = subjects
    .filter(isShoe)
    .sort((first, second) => second.probabilities.shoes - first.probabilities.shoes);
  const pair = await classifyRegion(models, image, region);
  const isUnclear =
    pair.probabilities.other > SUSPECTED_OTHER ||
    getConfidence(pair.probabilities) < LIKELY_GARMENT;
  return shoe && isUnclear ? { ...shoe, region } : pair;
}

/** Joins each of `subjects` (largest first) with at most one other. */
async function mergePairs(
  models: VisionModels,
  image: RgbImage,
  subjects: Subject[],
): Promise<Subject[]> {
  if (subjects.length < 2) return subjects;
  const [largest, ...others] = subjects;
  const match = others.find((other) => isSameItem(image, largest, other));
  const item = match ? await joinSubjects(models, image, [largest, match]) : largest;
  const remaining = others.filter((other) => other !== match);
  return [item, ...(await mergePairs(models, image, remaining))];
}

/** Gives everything but a thin border even odds, so that colour alone decides what is foreground. */
function createCenterPrior({ width, height }: Size): Mask {
  const data = new Uint8Array(width * height);
  const marginX = Math.round(width * CENTER_MARGIN);
  const marginY = Math.round(height * CENTER_MARGIN);
  for (let y = marginY; y < height - marginY; y++) {
    data.fill(128, y * width + marginX, (y + 1) * width - marginX);
  }
  return { width, height, data };
}

/** Finds the garments that lie or hang in `image`, largest first. */
export async function findFlatLayGarments(
  visionModels: VisionModels,
  image: RgbImage,
  foreground: Mask,
): Promise<FlatLayGarment[]> {
  const models = combineClassifiers(visionModels);
  const photoProbabilities = await predictProbabilities(models, [openRgbImage(image)]);
  const subjects = await findSubjects(models, image, await refineForeground(image, foreground));
  const isSole = hasSoleSubject(image, subjects);
  const garments = (await mergePairs(models, image, subjects))
    .filter((subject) => isGarment(subject, photoProbabilities))
    .flatMap((subject) => (isSole ? confirmSoleGarment(subject, photoProbabilities) : subject))
    .map((subject) => createGarment(image, subject));

  const photoLabel = selectLabel(photoProbabilities);
  const foregroundArea = subjects.reduce((area, { region }) => area + region.length, 0);
  const isOnlyDetail =
    foregroundArea < MAX_DETAIL_FRACTION * foreground.data.length &&
    getConfidence(photoProbabilities) >= CONFIDENT_GARMENT &&
    !garments.some(({ label }) => label === photoLabel);
  if (!isOnlyDetail) return garments;
  const regions = findForegroundRegions(await refineForeground(image, createCenterPrior(image)));
  return regions.slice(0, 1).map((region) => ({ region, label: photoLabel }));
}
