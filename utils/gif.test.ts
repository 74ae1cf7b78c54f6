import { GifReader } from 'omggif';
import type { RgbaImage } from '../common/rgbaImage';
import { encodeGif } from './gif';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

function buildRow(pixels: number[][]): RgbaImage {
  return { width: pixels.length, height: 1, data: Uint8Array.from(pixels.flat()) };
}

function decodeLastFrame(reader: GifReader): number[] {
  const data = new Uint8Array(reader.width * reader.height * 4);
  for (let index = 0; index < reader.numFrames(); index++)
    reader.decodeAndBlitFrameRGBA(index, data);
  return [...data];
}

describe('encodeGif', () => {
  const frames = [
    { image: buildRow([RED, RED]), durationMs: 500 },
    { image: buildRow([RED, BLUE]), durationMs: 120 },
  ];

  it('enlarges each pixel and keeps its color', () => {
    const row = [RED, RED, BLUE, BLUE].flat();

    expect(decodeLastFrame(new GifReader(encodeGif(frames, 2)))).toEqual([...row, ...row]);
  });

  it('stores only the changed rectangle of a later frame, with its delay', () => {
    const frameInfo = new GifReader(encodeGif(frames, 2)).frameInfo(1);

    expect(frameInfo).toMatchObject({ x: 2, y: 0, width: 2, height: 2, delay: 12 });
  });

  it('maps a 257th color to the nearest of the others', () => {
    const reds = Array.from({ length: 256 }, (_, red) => [red, 0, 0, 255]);
    const image = buildRow([...reds, ...reds, [100, 3, 0, 255]]);

    const data = decodeLastFrame(new GifReader(encodeGif([{ image, durationMs: 100 }], 1)));

    expect(data.slice(-4)).toEqual([100, 0, 0, 255]);
  });
});
