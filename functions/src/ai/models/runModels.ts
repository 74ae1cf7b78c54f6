import type { Sharp } from 'sharp';
import type { Rectangle, Size } from '../image/geometry';
import { openMask, readMask, type Mask } from '../image/masks';
import { openRgbImage, type RgbImage } from '../image/rgbImage';
import { PARSER_LABELS, type ParserLabel } from './modelClasses';
import type { VisionModel, VisionModels } from './visionModels';

const FOREGROUND_INPUT_SIZE: Size = { width: 320, height: 320 };
export const PARSER_INPUT_SIZE: Size = { width: 192, height: 352 };
export const PARSER_OUTPUT_SIZE: Size = { width: 48, height: 88 };
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];
const LETTERBOX_COLOR = '#808080';

/** The parser's result for one crop: a letterboxed plane of probabilities per label. */
export interface ParserOutput {
  planes: Float32Array;
  cropSize: Size;
}

export function convertToPlanar(
  pixels: Uint8Array,
  normalizeValue: (value: number, channel: number) => number,
): Float32Array {
  const pixelCount = pixels.length / 3;
  const planes = new Float32Array(pixels.length);
  for (let channel = 0; channel < 3; channel++) {
    const valuesByByte = new Float32Array(256).map((_, byte) => normalizeValue(byte, channel));
    for (let index = 0; index < pixelCount; index++) {
      planes[channel * pixelCount + index] = valuesByByte[pixels[index * 3 + channel]];
    }
  }
  return planes;
}

function openProbabilities(probabilities: Float32Array, size: Size): Sharp {
  const bytes = new Uint8ClampedArray(probabilities.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = probabilities[index] * 255;
  return openMask({ ...size, data: new Uint8Array(bytes.buffer) });
}

export async function runLetterboxed(
  model: VisionModel,
  crop: Sharp,
  size: Size,
): Promise<Float32Array> {
  const pixels = await crop
    .resize({ ...size, fit: 'contain', background: LETTERBOX_COLOR, kernel: 'cubic' })
    .raw()
    .toBuffer();
  return model(
    convertToPlanar(pixels, (value) => value / 127.5 - 1),
    size,
  );
}

/** Resolves to the probability that each pixel of `image` belongs to a salient object. */
export async function predictForeground(models: VisionModels, image: RgbImage): Promise<Mask> {
  const pixels = await openRgbImage(image)
    .resize({ ...FOREGROUND_INPUT_SIZE, fit: 'fill' })
    .raw()
    .toBuffer();
  const maxValue = pixels.reduce((first, second) => Math.max(first, second), 1);
  const input = convertToPlanar(
    pixels,
    (value, channel) => (value / maxValue - IMAGENET_MEAN[channel]) / IMAGENET_DEVIATION[channel],
  );
  const output = await models.foreground(input, FOREGROUND_INPUT_SIZE);
  return readMask(
    openProbabilities(output, FOREGROUND_INPUT_SIZE).resize(image.width, image.height, {
      fit: 'fill',
    }),
  );
}

export async function runParser(
  models: VisionModels,
  image: RgbImage,
  crop: Rectangle,
): Promise<ParserOutput> {
  const view = openRgbImage(image).extract(crop);
  return { planes: await runLetterboxed(models.parser, view, PARSER_INPUT_SIZE), cropSize: crop };
}

function sumPlanes({ planes }: ParserOutput, labels: readonly ParserLabel[]): Float32Array {
  const sums = new Float32Array(PARSER_OUTPUT_SIZE.width * PARSER_OUTPUT_SIZE.height);
  for (const label of labels) {
    const start = PARSER_LABELS.indexOf(label) * sums.length;
    for (let index = 0; index < sums.length; index++) sums[index] += planes[start + index];
  }
  return sums;
}

/** Returns the highest summed probability (0 to 255) of `labels` at the parser's resolution. */
export function getMaxScore(output: ParserOutput, labels: readonly ParserLabel[]): number {
  return 255 * Math.max(...sumPlanes(output, labels));
}

/** Resolves to the summed probability (0 to 255) of `labels` at each pixel of the crop. */
export async function readScores(
  output: ParserOutput,
  labels: readonly ParserLabel[],
): Promise<Uint8Array> {
  const { width, height } = output.cropSize;
  const plane = openProbabilities(sumPlanes(output, labels), PARSER_OUTPUT_SIZE);
  // 'cover' crops the letterbox away.
  return (await readMask(plane.resize(width, height, { fit: 'cover' }))).data;
}
