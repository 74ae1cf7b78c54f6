import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { formatCount, formatTokenCount } from '../format';

/** Quotes `photoCount` photos at one item each, and says how many items `totalTokens` covers. */
export function describeBatchQuote(photoCount: number, totalTokens: number): string {
  const tokenCost = photoCount * TOKENS_PER_IMAGE;
  const quote = `About ${formatTokenCount(tokenCost)} tokens: ${TOKENS_PER_IMAGE} for each item you keep.`;
  const coveredCount = Math.floor(totalTokens / TOKENS_PER_IMAGE);
  const balance = formatTokenCount(totalTokens);
  return coveredCount >= photoCount || coveredCount === 0
    ? `${quote} You have ${balance}.`
    : `${quote} Your ${balance} cover ${formatCount(coveredCount, 'item')}; the other photos will wait.`;
}
