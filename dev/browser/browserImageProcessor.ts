import { domToForeignObjectSvg } from 'modern-screenshot';
import { AppError } from '../../common/errors';
import type { ImageProcessor } from '../../services/ImageProcessor';
import { fitImageSize } from '../../utils/fitImageSize';
import { encodePhoto, loadImage } from './canvasImages';

export const browserImageProcessor: ImageProcessor = {
  async resizeImage(uri, { maxSizePx, format }) {
    const image = await loadImage(uri).catch((error: unknown) => {
      throw new AppError('unsupportedImage', 'uri could not be decoded', { cause: error });
    });
    return encodePhoto(image, fitImageSize(image, maxSizePx), format);
  },

  async cropImage(uri, { x, y, width, height }) {
    const bitmap = await createImageBitmap(await loadImage(uri), x, y, width, height);
    return encodePhoto(bitmap, { width, height }, 'png');
  },

  async captureView(viewRef, { widthPx, heightPx, format }) {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) throw new Error('viewRef is not mounted');

    // The computed size is fractional and, unlike the bounding box, ignores ancestors' transforms.
    const { width, height } = getComputedStyle(element);
    const svg = await domToForeignObjectSvg(element, {
      width: parseFloat(width),
      height: parseFloat(height),
      // The copy is positioned at the origin, also when the view is mounted off screen.
      style: { position: 'relative', inset: '0', margin: '0' },
    });
    // The SVG is rasterised at the output size, so its content is not enlarged from screen pixels.
    svg.setAttribute('width', String(widthPx));
    svg.setAttribute('height', String(heightPx));
    svg.setAttribute('preserveAspectRatio', 'none');
    const markup = new XMLSerializer().serializeToString(svg);
    const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(markup)}`);
    return encodePhoto(image, { width: widthPx, height: heightPx }, format);
  },
};
