import {
  findNearestColorIndex,
  getMeanColor,
  getPixelColor,
  type YiqImage,
} from '../image/yiqImage';
import { listNeighborhood } from './listNeighborhood';

/** Shrinks `image` by `factor`. Each cell selects an existing color, since averaging blurs edges. */
export function downsampleImage(image: YiqImage, factor: number): YiqImage {
  const width = image.width / factor;
  const height = image.height / factor;
  const data = new Float32Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const colors = listNeighborhood(x * factor, y * factor, image.width, image.height).map(
        (pixelIndex) => getPixelColor(image, pixelIndex),
      );
      data.set(colors[findNearestColorIndex(colors, getMeanColor(colors))], (y * width + x) * 3);
    }
  }
  return { width, height, data };
}
