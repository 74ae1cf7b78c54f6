import type { RgbaImage } from '../../common/rgbaImage';
import { parseRgb } from '../../common/sprite/colorRamps';
import { createDrawContext } from '../../common/sprite/drawContext';
import { drawBackHair, drawHead } from '../../common/sprite/drawHead';
import { renderSprite } from '../../common/sprite/renderSprite';
import { resolvePixels } from '../../common/sprite/resolvePixels';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { cropImage, type PixelRectangle } from '../../common/sprite/spriteCrops';
import { enlargeImage } from '../enlargeImage';
import { encodePng } from '../png';
import { createOutlineMask, findSubjectBounds } from './outlineMask';
import { traceOutlinePath } from './traceOutlinePath';

export type SpriteFraming = 'figure' | 'face';

const SPRITE_OUTLINE_RADIUS_PX = 2;
/** Output pixels per sprite pixel. */
const SPRITE_OUTPUT_SCALES: Record<SpriteFraming, number> = { figure: 8, face: 12 };
/** Output pixels per pixel of a photo's sample. */
const PHOTO_OUTPUT_SCALE = 3;
/** The outline's radius, as a fraction of the longest side of a photo's subject. */
const PHOTO_OUTLINE_FRACTION = 0.026;
/** Sprite rows above the head, which leave room for the tallest hair. */
const FACE_OFFSET_Y = 8;

/** A sticker before its outline has a color. */
export interface StickerArtwork {
  /** The subject, trimmed and then padded for the outline. Of a photo, it is a small sample. */
  image: RgbaImage;
  outlineMask: Uint8Array;
  /** Output pixels per pixel of `image`. */
  outputScale: number;
  /** The untrimmed photo, with its position and outline in pixels of `image`; null for pixel art. */
  photo: { uri: string; rectangle: PixelRectangle; outlinePath: string } | null;
}

function padRectangle({ x, y, width, height }: PixelRectangle, margin: number): PixelRectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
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
  const crop = padRectangle(findSubjectBounds(sprite), SPRITE_OUTLINE_RADIUS_PX + 1);
  const image = cropImage(sprite, crop);
  return {
    image,
    outlineMask: createOutlineMask(image, SPRITE_OUTLINE_RADIUS_PX),
    outputScale: SPRITE_OUTPUT_SCALES[framing],
    photo: null,
  };
}

/** `sample` is a reduction of the photo at `uri`, and decides only the outline's shape. */
export function createPhotoArtwork(sample: RgbaImage, uri: string): StickerArtwork {
  const bounds = findSubjectBounds(sample);
  const radiusPx = Math.ceil(Math.max(bounds.width, bounds.height) * PHOTO_OUTLINE_FRACTION);
  const crop = padRectangle(bounds, radiusPx + 1);
  const image = cropImage(sample, crop);
  const rectangle = { x: -crop.x, y: -crop.y, width: sample.width, height: sample.height };
  // The mask's stepped edge stays a pixel inside the outline's smooth one.
  const outlineMask = createOutlineMask(image, radiusPx - 1);
  const outlinePath = traceOutlinePath(image, outlineMask, radiusPx);
  return {
    image,
    outlineMask,
    outputScale: PHOTO_OUTPUT_SCALE,
    photo: { uri, rectangle, outlinePath },
  };
}

/** Draws pixel art over its outline, at the size of `image`. */
export function composeSticker(
  { image, outlineMask }: StickerArtwork,
  outlineColor: string,
): RgbaImage {
  const rgb = parseRgb(outlineColor);
  const data = image.data.slice();
  for (let index = 0; index < outlineMask.length; index++) {
    const offset = index * 4;
    if (data[offset + 3] === 255) continue;
    // Transparent pixels take the outline's color too, so that scaling adds no dark fringe.
    data.set(rgb, offset);
    data[offset + 3] = outlineMask[index];
  }
  return { ...image, data };
}

/** Encodes pixel art. A photo sticker is captured from its view instead. */
export function encodeSticker(artwork: StickerArtwork, outlineColor: string): Uint8Array {
  return encodePng(enlargeImage(composeSticker(artwork, outlineColor), artwork.outputScale));
}
