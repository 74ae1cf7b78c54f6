import { classifyRegion, findSubjects, isPerson } from './findSubjects';
import { expandRectangle, type Rectangle, type Size } from './geometry';
import { findComponents, getBoundingRectangle, getImageIndex, type Region } from './masks';
import { decodePhoto, type RgbImage } from './rgbImage';
import { getMaxPartScore, predictForeground, resizePartScores, runParser } from './runModels';
import { listScanWindows } from './scanWindows';
import type { VisionModels } from './visionModels';

const SEGMENTATION_SIZE_PX = 512;
const CROP_MARGIN = 0.05;
const HEAD_LABELS = ['face', 'glasses', 'hair'] as const;
const MAX_BACKGROUND_SCORE = 0.5 * 255;
const MIN_PART_SCORE = 0.4 * 255;
/** Cubic interpolation raises no score by this factor, so a window below it cannot hold a head. */
const MAX_INTERPOLATION_GAIN = 1.5;
const MIN_HEAD_PIXEL_COUNT = 20;
/** A head with this share inside the person mask belongs to a person who was already found. */
const KNOWN_HEAD_FRACTION = 0.8;
/** How far a body extends from the centre of its head, in head sizes. */
const BODY_EXTENT = { side: 2, above: 1.5, below: 10 };

/** Each mask has one byte per pixel, 0 or 255. `personMask` includes `faceMask`. */
export interface PeopleSegmentation extends Size {
  personMask: Uint8Array;
  faceMask: Uint8Array;
}

/** Regions of the whole image. `body` includes `head`, which includes `face`. */
interface PersonCandidate {
  body: Region;
  head: Region;
  face: Region;
}

function selectWithinBodyExtent(size: Size, pixels: Region, head: Region): Region {
  const { left, top, width, height } = getBoundingRectangle(size, head);
  const headSize = Math.max(width, height);
  return pixels.filter((index) => {
    const offsetX = ((index % size.width) - left - width / 2) / headSize;
    const offsetY = (index / size.width - top - height / 2) / headSize;
    return (
      Math.abs(offsetX) < BODY_EXTENT.side &&
      offsetY > -BODY_EXTENT.above &&
      offsetY < BODY_EXTENT.below
    );
  });
}

/** The parser marks clothes in any crop, even of a bare floor, so each candidate needs a head. */
async function findCandidates(
  models: VisionModels,
  image: RgbImage,
  crop: Rectangle,
): Promise<PersonCandidate[]> {
  const output = await runParser(models, image, crop);
  if (getMaxPartScore(output, HEAD_LABELS) * MAX_INTERPOLATION_GAIN < MIN_PART_SCORE) return [];
  const scores = await resizePartScores(output, crop, ['background', ...HEAD_LABELS]);
  const getFaceScore = (index: number): number => scores.face[index] + scores.glasses[index];
  const isHead = (index: number): boolean =>
    getFaceScore(index) + scores.hair[index] > MIN_PART_SCORE;
  const convertRegion = (region: Region): Region =>
    region.map((index) => getImageIndex(image, crop, index));

  const heads = findComponents(crop, isHead).filter(({ length }) => length >= MIN_HEAD_PIXEL_COUNT);
  const bodies = findComponents(
    crop,
    (index) => scores.background[index] < MAX_BACKGROUND_SCORE || isHead(index),
  );
  return heads.map((head) => {
    const body = bodies.find((component) => component.includes(head[0])) ?? head;
    return {
      body: convertRegion(selectWithinBodyExtent(crop, body, head)),
      head: convertRegion(head),
      face: convertRegion(head.filter((index) => getFaceScore(index) > MIN_PART_SCORE)),
    };
  });
}

function markRegion(mask: Uint8Array, region: Region): void {
  for (const index of region) mask[index] = 255;
}

/**
 * Finds the people and faces in `photo`, upright and scaled to at most 512 px: the salient people,
 * then everyone whose head the parser finds in a scan of the whole photo. It errs towards marking
 * too much.
 */
export async function segmentPeople(
  models: VisionModels,
  photo: Buffer,
): Promise<PeopleSegmentation> {
  const image = await decodePhoto(photo, SEGMENTATION_SIZE_PX);
  const { width, height } = image;
  const personMask = new Uint8Array(width * height);
  const faceMask = new Uint8Array(width * height);

  const subjects = await findSubjects(models, image, await predictForeground(models, image));
  for (const { region } of subjects.filter(isPerson)) {
    markRegion(personMask, region);
    const crop = expandRectangle(getBoundingRectangle(image, region), CROP_MARGIN, image);
    for (const { body, face } of await findCandidates(models, image, crop)) {
      markRegion(personMask, body);
      markRegion(faceMask, face);
    }
  }

  for (const window of listScanWindows(image)) {
    for (const { body, head, face } of await findCandidates(models, image, window)) {
      const knownPixelCount = head.filter((index) => personMask[index] > 0).length;
      const isKnown = knownPixelCount >= KNOWN_HEAD_FRACTION * head.length;
      if (isKnown || isPerson(await classifyRegion(models, image, body))) {
        markRegion(personMask, isKnown ? head : body);
        markRegion(faceMask, face);
      }
    }
  }
  return { width, height, personMask, faceMask };
}
