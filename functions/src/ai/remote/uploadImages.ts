import sharp, { type Sharp } from 'sharp';
import type { Box } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { convertToRectangle, expandRectangle } from '../image/geometry';
import { limitSize, openPhoto } from '../image/rgbImage';

const UPLOAD_SIZE_PX = 1024;
const JPEG_QUALITY = 88;
/** Keeps the whole garment in the crop when its box is a little too tight. */
const CROP_MARGIN = 0.05;
/** Mid grey, against which both white and black cut-outs stay visible. */
const BACKGROUND_COLOR = '#808080';

/** sharp writes no EXIF, XMP or ICC data unless asked to. */
function encodeUpload(pipeline: Sharp): Promise<Buffer> {
  return limitSize(pipeline, UPLOAD_SIZE_PX)
    .flatten({ background: BACKGROUND_COLOR })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Re-encodes `photo` as an upright JPEG without metadata. */
export function encodePhotoUpload(photo: Buffer): Promise<Buffer> {
  return encodeUpload(openPhoto(photo));
}

/** Encodes only `box` of `photo`, and a narrow margin. */
export async function encodeCropUpload(photo: Buffer, box: Box): Promise<Buffer> {
  const { autoOrient: photoSize } = await openPhoto(photo).metadata();
  const crop = expandRectangle(convertToRectangle(box, photoSize), CROP_MARGIN, photoSize);
  return encodeUpload(openPhoto(photo).extract(crop));
}

export function encodePixelsUpload({ width, height, data }: RgbaImage): Promise<Buffer> {
  return encodeUpload(sharp(data, { raw: { width, height, channels: 4 } }));
}
