import { lru } from 'tiny-lru';

const MAX_ENTRY_COUNT = 256;

/** Caches the most recently used results of `compute`, keyed by the JSON of its arguments. */
export function memoize<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const cache = lru<Result>(MAX_ENTRY_COUNT);
  return (...args) => {
    const key = JSON.stringify(args);
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(...args);
      cache.set(key, result);
    }
    return result;
  };
}
