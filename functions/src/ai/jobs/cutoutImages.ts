import sharp, { type OverlayOptions, type Sharp, type WebpOptions } from 'sharp';
import { UPLOAD_PHOTO_SIZE_PX, type Box, type Cutout } from '../../../../common/aiJobs';
import type { ExtractedGarment } from '../AiProvider';
import type { Selection } from './jobDocuments';
import type { Detection } from './jobOutput';
import { mergeAppearances } from './mergeAppearances';

const PREVIEW_SIZE_PX = 640;
const THUMBNAIL_SIZE_PX = 400;
/** The alpha channel stays lossless. `smartSubsample` keeps thin coloured stripes saturated. */
const WEBP_OPTIONS: WebpOptions = { quality: 92, smartSubsample: true, effort: 2 };

function shrinkImage(image: Buffer, sizePx: number): Sharp {
  return sharp(image).resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true });
}

export async function createDetection(garment: ExtractedGarment): Promise<Detection> {
  const { name, category, colour, box, appearance, doubt, rotationDegrees, colorGains, image } =
    garment;
  const preview = await shrinkImage(image, PREVIEW_SIZE_PX)
    .rotate(rotationDegrees)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return {
    candidate: {
      name,
      category,
      colour,
      box,
      appearance,
      ...(doubt && { doubt }),
      preview: preview.toString('base64'),
    },
    appearance,
    rotationDegrees,
    colorGains,
    image: image.toString('base64'),
  };
}

function decodeImage(detection: Detection): Buffer {
  return Buffer.from(detection.image, 'base64');
}

async function encodeWebp(image: Sharp, rotationDegrees: number): Promise<string> {
  return (await image.rotate(rotationDegrees).webp(WEBP_OPTIONS).toBuffer()).toString('base64');
}

function getBoxArea({ candidate: { box } }: Detection): number {
  return box.width * box.height;
}

function getBoundingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Draws `parts`, which are sorted largest first, at the positions that they had in the photo. */
async function compositeParts(parts: Detection[], bounds: Box): Promise<Buffer> {
  // An image covers exactly its box, which gives the photo's size at that image's resolution.
  const largestImage = await sharp(decodeImage(parts[0])).metadata();
  const photoWidth = largestImage.width / parts[0].candidate.box.width;
  const photoHeight = largestImage.height / parts[0].candidate.box.height;
  const longestSide = Math.max(bounds.width * photoWidth, bounds.height * photoHeight);
  const scale = Math.min(1, UPLOAD_PHOTO_SIZE_PX / longestSide);

  const layers = await Promise.all(
    parts.map(async (part) => {
      const { box } = part.candidate;
      const left = Math.round((box.x - bounds.x) * photoWidth * scale);
      const top = Math.round((box.y - bounds.y) * photoHeight * scale);
      const width = Math.max(1, Math.round(box.width * photoWidth * scale));
      const height = Math.max(1, Math.round(box.height * photoHeight * scale));
      const input = await sharp(decodeImage(part))
        .resize(width, height, { fit: 'fill' })
        .toBuffer();
      const overlay: OverlayOptions = { input, left, top };
      return { overlay, right: left + width, bottom: top + height };
    }),
  );
  const width = Math.max(...layers.map(({ right }) => right));
  const height = Math.max(...layers.map(({ bottom }) => bottom));
  return sharp({ create: { width, height, channels: 4, background: 'transparent' } })
    .composite(layers.map(({ overlay }) => overlay))
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Returns one upright cut-out per entry of `selections`, whose indexes refer to `detections`. */
export function createCutouts(detections: Detection[], selections: Selection[]): Promise<Cutout[]> {
  return Promise.all(
    selections.map(async ({ candidateIndexes }, selectionIndex) => {
      const parts = candidateIndexes
        .map((candidateIndex) => detections[candidateIndex])
        .sort((first, second) => getBoxArea(second) - getBoxArea(first));
      const [{ candidate, rotationDegrees, colorGains }] = parts;
      const isMerged = parts.length > 1;
      const box = isMerged
        ? getBoundingBox(parts.map((part) => part.candidate.box))
        : candidate.box;
      const png = isMerged ? await compositeParts(parts, box) : decodeImage(parts[0]);
      return {
        selectionIndex,
        image: await encodeWebp(sharp(png), rotationDegrees),
        thumbnail: await encodeWebp(shrinkImage(png, THUMBNAIL_SIZE_PX), rotationDegrees),
        appearance: mergeAppearances(
          parts.map((part) => ({ category: part.candidate.category, appearance: part.appearance })),
        ),
        source: { box, rotationDegrees, ...(colorGains && { colorGains }) },
      };
    }),
  );
}
