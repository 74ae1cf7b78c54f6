/** Takes up to `maxCount` entries from each end of `ranking`, never past its middle. */
export function splitRanking<Entry>(
  ranking: Entry[],
  maxCount: number,
): { best: Entry[]; worst: Entry[] } {
  const middleIndex = Math.ceil(ranking.length / 2);
  return {
    best: ranking.slice(0, middleIndex).slice(0, maxCount),
    worst: ranking.slice(middleIndex).reverse().slice(0, maxCount),
  };
}
