import { convertToYiqColor, findNearestColorIndex, getMeanColor } from '../image/yiqImage';
import type { IndexedImage } from './indexedImage';

/** The colors of the drawn scenes, by hue. */
const PASTEL_COLORS = [
  ['4a4466', '5b6a8f', '8a84ad', 'b7b0d6', 'd8d0ea'],
  ['fffaf0', 'f7e6c8', 'e8dcd6', 'cdbcbc', 'a8919c'],
  ['f0c4a4', 'dfa47f', 'c48c5e', '9a6248', '6f4a4c'],
  ['f9c6d4', 'ec9cb4', 'e0685f', 'f8dc8c'],
  ['b0dc86', '7cbd6a', '4f946a', '3d6a68', '78b4aa', 'b4dcc8'],
  ['c8e6f8', '96cdf5', '6a9ad4'],
]
  .flat()
  .map((hexColor) => {
    const [red, green, blue] = Buffer.from(hexColor, 'hex');
    return convertToYiqColor(red, green, blue);
  });

/** Moves each palette entry halfway to the nearest pastel color. */
export function blendWithPastels(image: IndexedImage): IndexedImage {
  const palette = image.palette.map((color) =>
    getMeanColor([color, PASTEL_COLORS[findNearestColorIndex(PASTEL_COLORS, color)]]),
  );
  return { ...image, palette };
}
