/** Dilates each row by `radius`, and transposes the result. */
function dilateRows(mask: Uint8Array, width: number, radius: number): Uint8Array {
  const height = mask.length / width;
  const result = new Uint8Array(mask.length);
  for (let y = 0; y < height; y++) {
    let lastSetX = -Infinity;
    for (let x = 0; x < width + radius; x++) {
      if (x < width && mask[y * width + x] !== 0) lastSetX = x;
      if (x >= radius && x - lastSetX <= 2 * radius) result[(x - radius) * height + y] = 1;
    }
  }
  return result;
}

/** Returns a mask that is 1 within `radius` rows and columns of a non-zero pixel of `mask`. */
export function dilateMask(mask: Uint8Array, width: number, radius: number): Uint8Array {
  return dilateRows(dilateRows(mask, width, radius), mask.length / width, radius);
}

export function getSetFraction(mask: Uint8Array): number {
  return mask.reduce((pixelCount, value) => pixelCount + Math.sign(value), 0) / mask.length;
}
