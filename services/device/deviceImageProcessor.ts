import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { fitImageSize } from '../../utils/fitImageSize';
import type { ImageProcessor } from '../ImageProcessor';
import { encodeImage } from './encodeImage';
import { runStorageOperation } from './runStorageOperation';

/** Resizes run one at a time, because a decoded 48 MP photo occupies about 200 MB. */
const enqueueResize = createTaskQueue();

export const deviceImageProcessor: ImageProcessor = {
  resizeImage: (uri, { maxSizePx, format }) =>
    enqueueResize(() => encodeImage(uri, format, (size) => fitImageSize(size, maxSizePx))),

  cropImage: (uri, boxPx) => encodeImage(uri, 'png', (size) => size, boxPx),

  async captureView(viewRef, { widthPx, heightPx, format }) {
    // view-shot takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const capturePath = await runStorageOperation('captureView', () =>
      captureRef(viewRef, {
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
        format: 'png',
      }),
    );
    try {
      // iOS returns a path instead of a URI, and can round a fractional size up by one pixel.
      const captureUri = Platform.OS === 'ios' ? `file://${capturePath}` : capturePath;
      return await encodeImage(captureUri, format, () => ({ width: widthPx, height: heightPx }));
    } finally {
      releaseCapture(capturePath);
    }
  },
};
