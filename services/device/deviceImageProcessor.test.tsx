import { ImageManipulator } from 'expo-image-manipulator';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceImageProcessor } from './deviceImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

type Size = { width: number; height: number };

/** Decodes only the URIs in `sizesByUri`, and tracks native objects until their release. */
function mockManipulator(sizesByUri: Record<string, Size>) {
  const stats = { liveObjectCount: 0, maxLiveObjectCount: 0, resizeWidths: [] as number[] };
  const createNativeObject = () => {
    stats.liveObjectCount += 1;
    stats.maxLiveObjectCount = Math.max(stats.maxLiveObjectCount, stats.liveObjectCount);
    return { release: () => (stats.liveObjectCount -= 1) };
  };
  jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => {
    let size = typeof source === 'string' ? sizesByUri[source] : undefined;
    return {
      ...createNativeObject(),
      crop({ width, height }: Size) {
        size = { width, height };
      },
      resize(targetSize: Size) {
        size = targetSize;
        stats.resizeWidths.push(targetSize.width);
      },
      async renderAsync() {
        if (!size) throw new Error('Loading bitmap failed');
        const saveAsync = async ({ format }: { format: string }) => ({
          uri: `file:///cache/result.${format}`,
          ...size,
        });
        return { ...createNativeObject(), ...size, saveAsync };
      },
    } as never;
  });
  return stats;
}

const resizeToJpeg = (uri: string) =>
  deviceImageProcessor.resizeImage(uri, { maxSizePx: 1536, format: 'jpeg' });

it('crops an image to a PNG', async () => {
  mockManipulator({ 'file:///a.png': { width: 300, height: 200 } });

  const photo = await deviceImageProcessor.cropImage('file:///a.png', {
    x: 10,
    y: 20,
    width: 100,
    height: 50,
  });

  expect(photo).toMatchObject({ width: 100, height: 50, mimeType: 'image/png' });
});

describe('resizeImage', () => {
  const largePhoto = { 'file:///a.heic': { width: 6048, height: 8064 } };

  it('limits the longest side of a 48 MP portrait photo', async () => {
    mockManipulator(largePhoto);

    expect(await resizeToJpeg('file:///a.heic')).toEqual({
      uri: 'file:///cache/result.jpeg',
      width: 1152,
      height: 1536,
      mimeType: 'image/jpeg',
    });
  });

  it('reduces the size by at most half per step', async () => {
    const stats = mockManipulator(largePhoto);

    await resizeToJpeg('file:///a.heic');

    expect(stats.resizeWidths).toEqual([3024, 1512, 1152]);
  });

  it('re-encodes a small image at its own size', async () => {
    mockManipulator({ 'file:///a.png': { width: 300, height: 200 } });

    expect(await resizeToJpeg('file:///a.png')).toMatchObject({ width: 300, height: 200 });
  });

  it('holds the native objects of one photo at a time and releases them', async () => {
    const stats = mockManipulator(largePhoto);

    await Promise.all([resizeToJpeg('file:///a.heic'), resizeToJpeg('file:///a.heic')]);

    expect(stats).toMatchObject({ maxLiveObjectCount: 3, liveObjectCount: 0 });
  });

  it('rejects a corrupt file and continues with the next', async () => {
    mockManipulator(largePhoto);

    await expect(resizeToJpeg('file:///corrupt.jpg')).rejects.toMatchObject({
      code: 'unsupportedImage',
    });
    expect(await resizeToJpeg('file:///a.heic')).toMatchObject({ height: 1536 });
  });
});

describe('captureView', () => {
  const viewRef = { current: null };
  const captureView = () =>
    deviceImageProcessor.captureView(viewRef, { widthPx: 1536, heightPx: 2046, format: 'jpeg' });

  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const capturePath = Platform.OS === 'ios' ? '/tmp/view.png' : 'file:///tmp/view.png';
    jest.mocked(captureRef).mockResolvedValue(capturePath);
    mockManipulator({ 'file:///tmp/view.png': { width: 1536, height: 2047 } });
  });

  it('passes the size in points on iOS and in pixels on Android', async () => {
    await captureView();

    const expectedSize =
      Platform.OS === 'ios' ? { width: 512, height: 682 } : { width: 1536, height: 2046 };
    expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining(expectedSize));
  });

  it('returns the exact size when the capture is one pixel larger', async () => {
    expect(await captureView()).toMatchObject({ width: 1536, height: 2046 });
  });
});
