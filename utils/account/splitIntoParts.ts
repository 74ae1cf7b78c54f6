import { PART_BYTE_COUNT } from './backupFormat';

/** Groups `units` in order into parts of at most `PART_BYTE_COUNT`. There is always one part. */
export function splitIntoParts<Unit extends { byteCount: number }>(units: Unit[]): Unit[][] {
  const parts: Unit[][] = [[]];
  let partByteCount = 0;
  for (const unit of units) {
    if (partByteCount > 0 && partByteCount + unit.byteCount > PART_BYTE_COUNT) {
      parts.push([]);
      partByteCount = 0;
    }
    parts[parts.length - 1].push(unit);
    partByteCount += unit.byteCount;
  }
  return parts;
}
