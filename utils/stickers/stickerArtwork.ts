import type { RgbaImage } from '../../common/rgbaImage';
import { parseRgb } from '../../common/sprite/colorRamps';
import { createDrawContext } from '../../common/sprite/drawContext';
import { drawBackHair, drawHead } from '../../common/sprite/drawHead';
import { renderSprite } from '../../common/sprite/renderSprite';
import { resolvePixels } from '../../common/sprite/resolvePixels';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { cropImage, type PixelRectangle } from '../../common/sprite/spriteCrops';
import { enlargeImage } from '../enlargeImage';
import { encodePng, MIN_SINGLE_PASS_PIXEL_COUNT } from '../png';
import {
  createOutlineMask,
  findSubjectBounds,
  SOLID_ALPHA,
  type OutlineOptions,
} from './outlineMask';

export type SpriteFraming = 'figure' | 'face';

const SPRITE_OUTLINE: OutlineOptions = { radiusPx: 2, isAntialiased: false };
/** Output pixels per sprite pixel. */
const SPRITE_OUTPUT_SCALES: Record<SpriteFraming, number> = { figure: 8, face: 12 };
/** The outline's radius, as a fraction of the longest side of a photo's subject. */
const PHOTO_OUTLINE_FRACTION = 0.026;
/** Sprite rows above the head, which leave room for the tallest hair. */
const FACE_OFFSET_Y = 8;

/** A sticker before its outline has a color. */
export interface StickerArtwork {
  /** The subject, trimmed and then padded for the outline. */
  image: RgbaImage;
  outlineMask: Uint8Array;
  /** Output pixels per pixel of `image`. */
  outputScale: number;
  /** The untrimmed photo and its position relative to `image`; null for pixel art. */
  photo: { uri: string; rectangle: PixelRectangle } | null;
}

function padRectangle({ x, y, width, height }: PixelRectangle, margin: number): PixelRectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Adds margin to the long sides of a narrow crop, which then encodes about five times as fast. */
function widenNarrowCrop(crop: PixelRectangle): PixelRectangle {
  const longestSide = Math.max(crop.width, crop.height);
  const minSide = Math.ceil(MIN_SINGLE_PASS_PIXEL_COUNT / longestSide);
  if (minSide > longestSide) return crop;
  const width = Math.max(crop.width, minSide);
  const height = Math.max(crop.height, minSide);
  const x = crop.x - Math.floor((width - crop.width) / 2);
  const y = crop.y - Math.floor((height - crop.height) / 2);
  return { x, y, width, height };
}

/** Renders the head and hair alone; a crop of the whole sprite would cut through the shoulders. */
function renderFace(config: SpriteConfig): RgbaImage {
  const context = createDrawContext({ ...config, pose: 'stand' });
  drawBackHair(context);
  drawHead(context);
  return resolvePixels(context.surface, FACE_OFFSET_Y);
}

export function createSpriteArtwork(config: SpriteConfig, framing: SpriteFraming): StickerArtwork {
  const sprite = framing === 'face' ? renderFace(config) : renderSprite(config);
  const crop = padRectangle(findSubjectBounds(sprite), SPRITE_OUTLINE.radiusPx + 1);
  const image = cropImage(sprite, crop);
  return {
    image,
    outlineMask: createOutlineMask(image, SPRITE_OUTLINE),
    outputScale: SPRITE_OUTPUT_SCALES[framing],
    photo: null,
  };
}

/** `photoImage` holds the pixels of the file at `uri`. */
export function createPhotoArtwork(photoImage: RgbaImage, uri: string): StickerArtwork {
  const bounds = findSubjectBounds(photoImage);
  const radiusPx = Math.ceil(Math.max(bounds.width, bounds.height) * PHOTO_OUTLINE_FRACTION);
  const crop = widenNarrowCrop(padRectangle(bounds, radiusPx + 1));
  const image = cropImage(photoImage, crop);
  const rectangle = { x: -crop.x, y: -crop.y, width: photoImage.width, height: photoImage.height };
  return {
    image,
    outlineMask: createOutlineMask(image, { radiusPx, isAntialiased: true }),
    outputScale: 1,
    photo: { uri, rectangle },
  };
}

/** Draws the subject over its outline, at the size of `image`. */
export function composeSticker(
  { image, outlineMask }: StickerArtwork,
  outlineColor: string,
): RgbaImage {
  const [red, green, blue] = parseRgb(outlineColor);
  const data = image.data.slice();
  for (let index = 0; index < outlineMask.length; index++) {
    const offset = index * 4;
    const alpha = data[offset + 3];
    if (alpha === 255) continue;
    // Transparent pixels take the outline's color too, so that scaling adds no dark fringe.
    data[offset] = red + ((data[offset] - red) * alpha) / 255;
    data[offset + 1] = green + ((data[offset + 1] - green) * alpha) / 255;
    data[offset + 2] = blue + ((data[offset + 2] - blue) * alpha) / 255;
    data[offset + 3] = outlineMask[index];
  }
  return { ...image, data };
}

/** Returns the die-cut shape as SVG path data, in the pixels of `image`. */
export function traceOutlinePath({ image, outlineMask }: StickerArtwork): string {
  const { width } = image;
  let path = '';
  for (let index = 0; index < outlineMask.length; index++) {
    const runStart = index;
    // A run ends within its row, because the border pixels are all transparent.
    while (outlineMask[index] >= SOLID_ALPHA) index++;
    if (index === runStart) continue;
    const runLength = index - runStart;
    path += `M${runStart % width} ${Math.floor(runStart / width)}h${runLength}v1h-${runLength}z`;
  }
  return path;
}

export function encodeSticker(artwork: StickerArtwork, outlineColor: string): Uint8Array {
  return encodePng(enlargeImage(composeSticker(artwork, outlineColor), artwork.outputScale));
}
