import sharp from 'sharp';

export const LOCATION = '+51.5007-000.1246/';
export const PICTURE_SAMPLE = 'picture-sample';

export function createJpegWithLocation(orientation = 1) {
  return sharp({ create: { width: 40, height: 30, channels: 3, background: '#c62828' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3/1' } })
    .jpeg()
    .toBuffer();
}

function encodeIntegers(...values: number[]) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export function createBox(type: string, ...parts: (Buffer | string)[]) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

/** A track with one sample of `sampleSize` bytes at the file offset `sampleOffset`. */
function createTrack(handlerType: string, sampleOffset: number, sampleSize: number) {
  const sampleTable = createBox(
    'stbl',
    createBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    createBox('stsz', encodeIntegers(0, 0, 1, sampleSize)),
    createBox('stco', encodeIntegers(0, 1, sampleOffset)),
  );
  const handler = createBox('hdlr', encodeIntegers(0, 0), handlerType);
  return createBox('mdia', handler, createBox('minf', sampleTable));
}

interface VideoOptions {
  brand?: string;
  handlerType?: string;
  fileBoxes?: Buffer[];
  movieBoxes?: Buffer[];
  trackBoxes?: Buffer[];
  /** Adds a timed metadata track with this sample. */
  dataSample?: string;
}

/** The box structure of a video. Its samples are text, so it does not play. */
export function createVideo(options: VideoOptions = {}) {
  const { brand = 'isom', handlerType = 'vide', dataSample = '' } = options;
  const { fileBoxes = [], movieBoxes = [], trackBoxes = [] } = options;
  const fileType = createBox('ftyp', brand, encodeIntegers(0));
  const pictureOffset = fileType.length + 8;
  const pictureMedia = createTrack(handlerType, pictureOffset, PICTURE_SAMPLE.length);
  const dataMedia = createTrack('meta', pictureOffset + PICTURE_SAMPLE.length, dataSample.length);
  const tracks = [createBox('trak', pictureMedia, ...trackBoxes)];
  if (dataSample) tracks.push(createBox('trak', dataMedia));
  return Buffer.concat([
    fileType,
    createBox('mdat', PICTURE_SAMPLE, dataSample),
    createBox('moov', ...tracks, ...movieBoxes),
    ...fileBoxes,
  ]);
}
