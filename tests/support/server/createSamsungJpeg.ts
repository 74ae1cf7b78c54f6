import type { Sharp } from 'sharp';

const START_OF_SCAN = Buffer.from('ffda000c', 'hex');
const SPECTRAL_END_OFFSET = 12;

/** Encodes `image` as a baseline JPEG whose scan header ends its spectral range at 0, not 63. */
export async function createSamsungJpeg(image: Sharp): Promise<Buffer> {
  const bytes = await image.jpeg().toBuffer();
  bytes[bytes.indexOf(START_OF_SCAN) + SPECTRAL_END_OFFSET] = 0;
  return bytes;
}
