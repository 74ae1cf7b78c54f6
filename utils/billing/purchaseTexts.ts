import type { LedgerEntry } from '../../common/account';
import {
  isPlanProductId,
  PACK_TOKEN_COUNTS,
  PLAN_TIERS,
  type ProductId,
} from '../../common/products';
import { INVITE_TOKEN_COUNT } from '../../common/tokens';
import { formatCount, formatTokenCount } from '../format';
import { TIER_NAMES } from './planTexts';

export const INVITE_HINT = `You’ll get ${INVITE_TOKEN_COUNT} tokens that never expire.`;
export const INVITE_REDEEMED_MESSAGE = `Code accepted. You got ${INVITE_TOKEN_COUNT} tokens!`;

export const LEDGER_REASON_TEXTS: Record<LedgerEntry['reason'], string> = {
  planGrant: 'Monthly tokens',
  trialGrant: 'Free week',
  pack: 'Token pack',
  invite: 'Invitation gift',
  aiSpend: 'AI picture',
  refund: 'Tokens returned',
  planExpire: 'Plan tokens expired',
  purchaseRevoked: 'Purchase refunded',
};

export function describeGrant(productId: ProductId): string {
  return isPlanProductId(productId)
    ? `Welcome to ${TIER_NAMES[PLAN_TIERS[productId]]}!`
    : `${formatCount(PACK_TOKEN_COUNTS[productId], 'token')} added.`;
}

/** Formats 1200 as "+1,200" and -10 as "−10". */
export function formatTokenDelta(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${formatTokenCount(Math.abs(delta))}`;
}
