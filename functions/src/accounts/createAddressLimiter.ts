import type { Clock } from '../Clock';

const WINDOW_MS = 60_000;
const MAX_REQUESTS_PER_ADDRESS = 60;
/** Bounds a caller who varies or forges their address, and the memory of the counters. */
const MAX_REQUESTS_PER_INSTANCE = 1200;

/**
 * Returns a function that counts one request of a network address, or returns false past a limit.
 * The counters live in the instance's memory, so a flood costs no database call and no address is stored.
 */
export function createAddressLimiter(clock: Clock): (address: string | undefined) => boolean {
  const countsByAddress = new Map<string | undefined, number>();
  let totalCount = 0;
  let windowEndsAt = 0;
  return (address) => {
    if (clock.getNowMs() >= windowEndsAt) {
      countsByAddress.clear();
      totalCount = 0;
      windowEndsAt = clock.getNowMs() + WINDOW_MS;
    }
    const count = countsByAddress.get(address) ?? 0;
    if (count >= MAX_REQUESTS_PER_ADDRESS || totalCount >= MAX_REQUESTS_PER_INSTANCE) return false;
    countsByAddress.set(address, count + 1);
    totalCount += 1;
    return true;
  };
}
