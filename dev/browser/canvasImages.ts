import type { ImageFormat } from '../../services/ImageProcessor';
import type { Photo } from '../../types/media';
import type { ImageSize } from '../../utils/fitImageSize';
import { createBlobUri } from './blobs';

const LOSSY_QUALITY = 0.88;

/** The browser applies the EXIF orientation to the element's size and pixels. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('uri could not be decoded as an image'));
    image.src = uri;
  });
  return image;
}

/** A file that cannot be decoded has the size 0 × 0, and fails later in `resizeImage`. */
export async function createPhoto(blob: Blob, fileName: string): Promise<Photo> {
  const uri = createBlobUri(blob, fileName);
  const { width, height } = await loadImage(uri).catch(() => ({ width: 0, height: 0 }));
  return { uri, width, height, mimeType: blob.type };
}

/** Draws `source`, stretched to `size`, on a new canvas. */
export function drawOnCanvas(
  source: CanvasImageSource,
  { width, height }: ImageSize,
  backgroundColor = 'white',
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height} px`);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export async function encodePhoto(
  source: CanvasImageSource,
  size: ImageSize,
  format: ImageFormat,
): Promise<Photo> {
  const mimeType = `image/${format}`;
  const { canvas } = drawOnCanvas(source, size, format === 'jpeg' ? 'white' : 'transparent');
  // toBlob waits for an idle period, which can take seconds on a busy machine.
  const response = await fetch(canvas.toDataURL(mimeType, LOSSY_QUALITY));
  return { uri: createBlobUri(await response.blob(), `pixdrobe.${format}`), ...size, mimeType };
}
