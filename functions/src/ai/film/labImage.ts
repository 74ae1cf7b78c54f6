import { convertOklabToRgb, convertRgbToOklab } from 'culori';
import type { RgbaImage } from '../../../../common/rgbaImage';
import type { Size } from '../image/geometry';
import { CHROMA_WEIGHT, type Oklab } from '../image/oklab';
import type { RgbImage } from '../image/rgbImage';

/** One row-major plane per OKLab channel. */
export interface LabImage extends Size {
  planes: [l: Float32Array, a: Float32Array, b: Float32Array];
}

/** Returns an image of the same size, whose planes are the results of `transformPlane`. */
export function mapPlanes(
  image: LabImage,
  transformPlane: (plane: Float32Array, channel: number) => Float32Array,
): LabImage {
  const [l, a, b] = image.planes.map(transformPlane);
  return { ...image, planes: [l, a, b] };
}

export const copyLabImage = (image: LabImage): LabImage =>
  mapPlanes(image, (plane) => plane.slice());

export function createLabImage({ width, height }: Size): LabImage {
  const createPlane = (): Float32Array => new Float32Array(width * height);
  return { width, height, planes: [createPlane(), createPlane(), createPlane()] };
}

export function getColor({ planes }: LabImage, index: number): Oklab {
  return [planes[0][index], planes[1][index], planes[2][index]];
}

export function setColor({ planes }: LabImage, index: number, color: Oklab): void {
  for (let channel = 0; channel < 3; channel++) planes[channel][index] = color[channel];
}

/** The square of `getColorDistance` between two pixels. */
export function getSquaredDistance({ planes }: LabImage, first: number, second: number): number {
  const l = planes[0][first] - planes[0][second];
  const a = planes[1][first] - planes[1][second];
  const b = planes[2][first] - planes[2][second];
  return l * l + CHROMA_WEIGHT * CHROMA_WEIGHT * (a * a + b * b);
}

export function convertToLabImage({ width, height, data }: RgbImage): LabImage {
  const image = createLabImage({ width, height });
  for (let index = 0; index < width * height; index++) {
    const offset = index * 3;
    const rgb = { r: data[offset] / 255, g: data[offset + 1] / 255, b: data[offset + 2] / 255 };
    const { l, a, b } = convertRgbToOklab(rgb);
    setColor(image, index, [l, a, b]);
  }
  return image;
}

export function convertToRgbaImage({ width, height, planes: [l, a, b] }: LabImage): RgbaImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < l.length; index++) {
    const color = convertOklabToRgb({ l: l[index], a: a[index], b: b[index] });
    data[index * 4] = color.r * 255;
    data[index * 4 + 1] = color.g * 255;
    data[index * 4 + 2] = color.b * 255;
  }
  return { width, height, data: new Uint8Array(data.buffer) };
}

/** Convolves each row with `kernel`, repeating its end pixels, and transposes the result. */
function convolveRows(source: Float32Array, width: number, kernel: Float32Array): Float32Array {
  const height = source.length / width;
  const radius = (kernel.length - 1) / 2;
  const paddedRow = new Float32Array(width + 2 * radius);
  const result = new Float32Array(source.length);
  for (let y = 0; y < height; y++) {
    const row = source.subarray(y * width, (y + 1) * width);
    paddedRow.fill(row[0], 0, radius).fill(row[width - 1], radius + width);
    paddedRow.set(row, radius);
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap] * paddedRow[x + tap];
      result[x * height + y] = sum;
    }
  }
  return result;
}

/** Gaussian blur of signed floats, which sharp's 8-bit pipeline cannot do. */
export function blurPlane(plane: Float32Array, width: number, sigma: number): Float32Array {
  const radius = Math.ceil(sigma * 2);
  const weights = Float32Array.from({ length: radius * 2 + 1 }, (_, tap) =>
    Math.exp(-((tap - radius) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const kernel = weights.map((weight) => weight / weightSum);
  return convolveRows(convolveRows(plane, width, kernel), plane.length / width, kernel);
}
