import { sum } from 'd3-array';
import type { Sharp } from 'sharp';
import type { Rectangle, Size } from './geometry';
import { openMask, readMask, type Mask } from './masks';
import {
  CLASSIFIER_LABELS,
  PARSER_LABELS,
  type ClassifierLabel,
  type ParserLabel,
} from './modelClasses';
import { openRgbImage, type RgbImage } from './rgbImage';
import type { VisionModel, VisionModels } from './visionModels';

const FOREGROUND_INPUT_SIZE: Size = { width: 320, height: 320 };
const CLASSIFIER_INPUT_SIZE: Size = { width: 160, height: 160 };
export const PARSER_INPUT_SIZE: Size = { width: 192, height: 352 };
const PARSER_OUTPUT_SIZE: Size = { width: 48, height: 88 };
const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];
const LETTERBOX_COLOR = '#808080';

export type Probabilities = Record<ClassifierLabel, number>;

/** For each label, the probability (0 to 255) at each pixel of a crop. */
export type PartScores<Label extends ParserLabel = ParserLabel> = Record<Label, Uint8Array>;

function convertToPlanar(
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
  const bytes = new Uint8ClampedArray(probabilities.map((value) => value * 255));
  return openMask({ ...size, data: new Uint8Array(bytes.buffer) });
}

async function runLetterboxed(model: VisionModel, crop: Sharp, size: Size): Promise<Float32Array> {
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

/** Resolves to the classifier's probabilities, averaged over `views` of one object. */
export async function predictProbabilities(
  models: VisionModels,
  views: Sharp[],
): Promise<Probabilities> {
  const outputs: Float32Array[] = [];
  for (const view of views) {
    outputs.push(await runLetterboxed(models.classifier, view, CLASSIFIER_INPUT_SIZE));
  }
  const entries = CLASSIFIER_LABELS.map((label, labelIndex) => [
    label,
    outputs.reduce((sum, output) => sum + output[labelIndex], 0) / outputs.length,
  ]);
  return Object.fromEntries(entries) as Probabilities;
}

/** Resolves to the parser's output for `crop`: one letterboxed plane of probabilities per label. */
export function runParser(
  models: VisionModels,
  image: RgbImage,
  crop: Rectangle,
): Promise<Float32Array> {
  return runLetterboxed(models.parser, openRgbImage(image).extract(crop), PARSER_INPUT_SIZE);
}

function getPlane(parserOutput: Float32Array, label: ParserLabel): Float32Array {
  const planeLength = PARSER_OUTPUT_SIZE.width * PARSER_OUTPUT_SIZE.height;
  const start = PARSER_LABELS.indexOf(label) * planeLength;
  return parserOutput.subarray(start, start + planeLength);
}

/** Returns an upper bound of the summed score (0 to 255) of `labels` at any pixel of the output. */
export function getMaxPartScore(
  parserOutput: Float32Array,
  labels: readonly ParserLabel[],
): number {
  return sum(labels, (label) => 255 * Math.max(...getPlane(parserOutput, label)));
}

/** Resolves to the scores of `labels` in `parserOutput`, for each pixel of the crop of `cropSize`. */
export async function resizePartScores<Label extends ParserLabel>(
  parserOutput: Float32Array,
  cropSize: Size,
  labels: readonly Label[],
): Promise<PartScores<Label>> {
  const entries = labels.map(async (label) => {
    const plane = openProbabilities(getPlane(parserOutput, label), PARSER_OUTPUT_SIZE);
    // 'cover' crops the letterbox away.
    const { data } = await readMask(
      plane.resize(cropSize.width, cropSize.height, { fit: 'cover' }),
    );
    return [label, data] as const;
  });
  return Object.fromEntries(await Promise.all(entries)) as PartScores<Label>;
}

/** Resolves to the parser's scores of `labels` for the pixels of `crop`. */
export async function predictPartScores<Label extends ParserLabel>(
  models: VisionModels,
  image: RgbImage,
  crop: Rectangle,
  labels: readonly Label[],
): Promise<PartScores<Label>> {
  return resizePartScores(await runParser(models, image, crop), crop, labels);
}
