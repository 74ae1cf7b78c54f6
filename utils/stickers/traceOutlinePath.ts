import type { RgbaImage } from '../../common/rgbaImage';
import { SOLID_ALPHA } from './outlineMask';

function traceMaskRows(mask: Uint8Array, width: number): string {
  let path = '';
  for (let index = 0; index < mask.length; index++) {
    const runStart = index;
    // A run ends within its row, because the border pixels are all transparent.
    while (mask[index]) index++;
    if (index === runStart) continue;
    const runLength = index - runStart;
    path += `M${runStart % width} ${Math.floor(runStart / width)}h${runLength}v1h-${runLength}z`;
  }
  return path;
}

/** Clockwise like the rows' rectangles, so that overlaps are filled under the nonzero rule. */
function traceDisc(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Returns where `SOLID_ALPHA` lies from `alpha` (0) to `nextAlpha` (1), or null if outside them. */
function findEdgeOffset(alpha: number, nextAlpha: number): number | null {
  if (alpha < SOLID_ALPHA === nextAlpha < SOLID_ALPHA) return null;
  return (SOLID_ALPHA - alpha) / (nextAlpha - alpha);
}

/** The edge is interpolated between pixels, so it stays smooth when `image` is enlarged. */
function traceEdgeDiscs({ width, height, data }: RgbaImage, radiusPx: number): string {
  let path = '';
  for (let y = 0; y < height - 1; y++) {
    for (let x = 0; x < width - 1; x++) {
      const alphaIndex = (y * width + x) * 4 + 3;
      const offsetX = findEdgeOffset(data[alphaIndex], data[alphaIndex + 4]);
      const offsetY = findEdgeOffset(data[alphaIndex], data[alphaIndex + width * 4]);
      if (offsetX !== null) path += traceDisc(x + 0.5 + offsetX, y + 0.5, radiusPx);
      if (offsetY !== null) path += traceDisc(x + 0.5, y + 0.5 + offsetY, radiusPx);
    }
  }
  return path;
}

/**
 * Returns the die-cut shape as SVG path data, in the pixels of `image`: the union of `mask` and of
 * discs along the subject's edge.
 */
export function traceOutlinePath(image: RgbaImage, mask: Uint8Array, radiusPx: number): string {
  return traceMaskRows(mask, image.width) + traceEdgeDiscs(image, radiusPx);
}
