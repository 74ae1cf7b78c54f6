import { TOKENS_PER_IMAGE } from '../../common/tokens';

/** Says where `refundedTokens` go: the batch holds them again for its `queuedCount` photos. */
export function describeRefund(refundedTokens: number, queuedCount: number): string {
  const reusedTokens = Math.min(refundedTokens, queuedCount * TOKENS_PER_IMAGE);
  const freedTokens = refundedTokens - reusedTokens;
  if (reusedTokens === 0) return `You get ${freedTokens} back`;
  const reuse = `${reusedTokens} go on hold for waiting photos`;
  return freedTokens > 0 ? `You get ${freedTokens} back, and ${reuse}` : reuse;
}
