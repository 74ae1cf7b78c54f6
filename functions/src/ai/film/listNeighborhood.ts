/** Returns the pixel indices of the 3x3 window around (`x`, `y`) that lie inside the image. */
export function listNeighborhood(x: number, y: number, width: number, height: number): number[] {
  const indices: number[] = [];
  for (let row = Math.max(y - 1, 0); row <= Math.min(y + 1, height - 1); row++) {
    for (let column = Math.max(x - 1, 0); column <= Math.min(x + 1, width - 1); column++) {
      indices.push(row * width + column);
    }
  }
  return indices;
}
