const MAX_BUMP_LENGTH = 3;

/** Handles the lines whose pixels are `stride` apart, and which lie `lineStride` apart. */
function removeBumps(labels: Uint8Array, stride: number, lineStride: number, length: number): void {
  function hasLabel(first: number, pixelCount: number, label: number): boolean {
    for (let step = 0; step < pixelCount; step++) {
      if (labels[first + step * stride] !== label) return false;
    }
    return true;
  }

  for (let line = 1; line < labels.length / length - 1; line++) {
    for (let position = 1, runLength = 1; position < length; position += runLength) {
      const first = line * lineStride + position * stride;
      runLength = 1;
      while (
        position + runLength < length &&
        labels[first + runLength * stride] === labels[first]
      ) {
        runLength++;
      }
      const outerLabel = labels[first - stride];
      if (runLength > MAX_BUMP_LENGTH || position + runLength === length) continue;
      if (labels[first + runLength * stride] !== outerLabel) continue;
      const isOpenBefore = hasLabel(first - lineStride, runLength, outerLabel);
      const isOpenAfter = hasLabel(first + lineStride, runLength, outerLabel);
      // An enclosed run of several pixels is a detail, not a bump.
      const isBump = runLength === 1 ? isOpenBefore || isOpenAfter : isOpenBefore !== isOpenAfter;
      if (!isBump) continue;
      for (let step = 0; step < runLength; step++) labels[first + step * stride] = outerLabel;
    }
  }
}

/** Removes, in place, the short bumps that are one pixel thick from the borders between labels. */
export function straightenBorders(labels: Uint8Array, width: number): void {
  removeBumps(labels, 1, width, width);
  removeBumps(labels, width, 1, labels.length / width);
}
