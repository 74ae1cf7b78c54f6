/** Returns a mask that is 1 within `radius` rows and columns of a non-zero pixel of `mask`. */
export function dilateMask(mask: Uint8Array, width: number, radius: number): Uint8Array {
  const widenedMask = new Uint8Array(mask.length);
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0) continue;
    const x = index % width;
    widenedMask.fill(1, index - Math.min(radius, x), index + Math.min(radius + 1, width - x));
  }

  const dilatedMask = new Uint8Array(mask.length);
  for (let index = 0; index < mask.length; index++) {
    if (widenedMask[index] === 0) continue;
    const lastIndex = Math.min(index + radius * width, mask.length - 1);
    const firstIndex = Math.max(index - radius * width, index % width);
    for (let target = firstIndex; target <= lastIndex; target += width) dilatedMask[target] = 1;
  }
  return dilatedMask;
}
