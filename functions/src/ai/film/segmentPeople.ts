import { UPLOAD_PHOTO_SIZE_PX } from '../../../../common/aiJobs';
import { ANALYSIS_SIZE_PX, classifyRegion, findSubjects, isPerson } from '../embedded/findSubjects';
import { expandRectangle, type Rectangle, type Size } from '../image/geometry';
import {
  findComponents,
  getBoundingRectangle,
  getImageIndex,
  openMask,
  readMask,
  type Region,
} from '../image/masks';
import {
  decodePhoto,
  limitSize,
  openRgbImage,
  readRgbImage,
  type RgbImage,
} from '../image/rgbImage';
import {
  getMaxScore,
  PARSER_INPUT_SIZE,
  predictForeground,
  readScores,
  runParser,
} from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { listScanWindows, type ScanPattern } from './scanWindows';

const SEGMENTATION_SIZE_PX = 512;
const CROP_MARGIN = 0.05;
const MAX_OTHER_PROBABILITY = 0.5;
const HEAD_SCAN: ScanPattern = {
  scales: [1, 0.56],
  aspectRatio: PARSER_INPUT_SIZE.width / PARSER_INPUT_SIZE.height,
  overlap: 0.18,
};
export const FACE_LABELS = ['face', 'glasses'] as const;
const HEAD_LABELS = [...FACE_LABELS, 'hair'] as const;
const MAX_BACKGROUND_SCORE = 0.5 * 255;
const MIN_PART_SCORE = 0.4 * 255;
/** Cubic interpolation raises no score by this factor, so a window below it cannot hold a head. */
const MAX_INTERPOLATION_GAIN = 1.5;
const MIN_HEAD_PIXEL_COUNT = 20;
/** A head with this share inside the person mask belongs to a person who was already found. */
const KNOWN_HEAD_FRACTION = 0.8;
/** How far a body extends from the centre of its head, in head sizes. */
const BODY_EXTENT = { side: 2, above: 1.5, below: 10 };

/** Each mask has one byte per pixel of `image`, 0 or 255. `personMask` includes `faceMask`. */
export interface PeopleSegmentation {
  image: RgbImage;
  personMask: Uint8Array;
  faceMask: Uint8Array;
}

/** Regions of the whole image. The body includes `head`, which includes `face`. */
interface PersonCandidate {
  head: Region;
  face: Region;
  /** Lazy, because most heads belong to a person whose body is already marked. */
  findBody: () => Promise<Region>;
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
  if (getMaxScore(output, HEAD_LABELS) * MAX_INTERPOLATION_GAIN < MIN_PART_SCORE) return [];
  const headScores = await readScores(output, HEAD_LABELS);
  const isHead = (index: number): boolean => headScores[index] > MIN_PART_SCORE;
  const heads = findComponents(crop, isHead).filter(({ length }) => length >= MIN_HEAD_PIXEL_COUNT);
  if (heads.length === 0) return [];

  const convertRegion = (region: Region): Region =>
    region.map((index) => getImageIndex(image, crop, index));

  async function findBody(head: Region): Promise<Region> {
    const backgroundScores = await readScores(output, ['background']);
    const bodies = findComponents(
      crop,
      (index) => backgroundScores[index] < MAX_BACKGROUND_SCORE || isHead(index),
    );
    const body = bodies.find((component) => component.includes(head[0])) ?? head;
    return convertRegion(selectWithinBodyExtent(crop, body, head));
  }

  const faceScores = await readScores(output, FACE_LABELS);
  return heads.map((head) => ({
    head: convertRegion(head),
    face: convertRegion(head.filter((index) => faceScores[index] > MIN_PART_SCORE)),
    findBody: () => findBody(head),
  }));
}

function markRegion(mask: Uint8Array, region: Region): void {
  for (const index of region) mask[index] = 255;
}

/**
 * Finds the people and faces in `photo`, upright and scaled to at most 512 px: the salient people
 * and garments, then everyone whose head the parser finds in a scan of the whole photo. It errs towards marking
 * too much.
 */
export async function segmentPeople(
  models: VisionModels,
  photo: Buffer,
): Promise<PeopleSegmentation> {
  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  // The foreground's input equals that of reading the photo's clothes, so both share one run.
  const analysisImage = await readRgbImage(limitSize(openRgbImage(fullImage), ANALYSIS_SIZE_PX));
  const image = await readRgbImage(limitSize(openRgbImage(analysisImage), SEGMENTATION_SIZE_PX));
  const { width, height } = image;
  const foreground = await readMask(
    openMask(await predictForeground(models, analysisImage)).resize(width, height, { fit: 'fill' }),
  );
  const personMask = new Uint8Array(width * height);
  const faceMask = new Uint8Array(width * height);

  const subjects = await findSubjects(models, image, foreground);
  for (const { region, probabilities } of subjects) {
    // Someone whose head is out of the frame or behind a phone is often classified as a garment.
    if (probabilities.other > MAX_OTHER_PROBABILITY) continue;
    markRegion(personMask, region);
    const crop = expandRectangle(getBoundingRectangle(image, region), CROP_MARGIN, image);
    for (const { face, findBody } of await findCandidates(models, image, crop)) {
      markRegion(personMask, await findBody());
      markRegion(faceMask, face);
    }
  }

  for (const window of listScanWindows(image, HEAD_SCAN)) {
    for (const { head, face, findBody } of await findCandidates(models, image, window)) {
      const knownPixelCount = head.filter((index) => personMask[index] > 0).length;
      const isKnown = knownPixelCount >= KNOWN_HEAD_FRACTION * head.length;
      const region = isKnown ? head : await findBody();
      if (isKnown || isPerson(await classifyRegion(models, image, region))) {
        markRegion(personMask, region);
        markRegion(faceMask, face);
      }
    }
  }
  return { image, personMask, faceMask };
}
