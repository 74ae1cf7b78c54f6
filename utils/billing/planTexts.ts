import dayjs from 'dayjs';
import { hasActivePlan, type Account } from '../../common/account';
import { isUpgrade, PLAN_TOKEN_COUNTS, type PaidTier } from '../../common/products';
import { TRIAL_TOKEN_COUNT } from '../../common/tokens';
import type { IllustrationName } from '../../constants/illustrations';
import type { StorefrontProduct } from '../../types/billing';
import { formatCount } from '../format';
import { formatRegionalDate } from '../regionalFormats';

export const TIER_NAMES: Record<PaidTier, string> = { pro: 'Pro', proPlus: 'Pro Plus' };

export interface PlanSummary {
  title: string;
  message: string;
  illustration: IllustrationName;
}

export function canStartTrial(account: Account, isPlanActive: boolean): boolean {
  return !account.trialUsed && !isPlanActive;
}

function formatPeriodEnd({ planRenewsAt }: Account): string {
  // A no-break space keeps the day with its month.
  return formatRegionalDate(planRenewsAt ?? 0, 'D\u00A0MMMM');
}

export function formatTierTokens(tier: PaidTier): string {
  return formatCount(PLAN_TOKEN_COUNTS[tier], 'token');
}

function describeInactivePlan(account: Account): PlanSummary {
  if (account.renewalTier) {
    return {
      title: 'Waiting for your renewal',
      message: 'New tokens arrive when the store confirms your payment.',
      illustration: 'mascot-wave',
    };
  }
  if (!account.trialUsed) {
    return {
      title: 'Your first week is free',
      message: `Get ${TRIAL_TOKEN_COUNT} tokens and make your own pixel avatar.`,
      illustration: 'mascot-cheer',
    };
  }
  return {
    title: 'Your plan has ended',
    message: 'Your closet, avatar and permanent tokens are still yours.',
    illustration: 'mascot-wave',
  };
}

export function describePlan(account: Account, nowMs: number): PlanSummary {
  const { planTier, renewalTier } = account;
  if (planTier === 'none' || !hasActivePlan(account, nowMs)) {
    return describeInactivePlan(account);
  }
  const date = formatPeriodEnd(account);
  const illustration = 'mascot-peace';
  if (planTier === 'trial') {
    const dayCount = Math.max(1, Math.round(dayjs(account.planRenewsAt).diff(nowMs, 'day', true)));
    const message = renewalTier
      ? `${TIER_NAMES[renewalTier]} starts on ${date}, unless you cancel.`
      : `Your free week ends on ${date}, with no charge.`;
    return { title: `${formatCount(dayCount, 'free day')} left`, message, illustration };
  }
  const title = `You’re on ${TIER_NAMES[planTier]}`;
  if (!renewalTier) {
    const message = `Cancelled. You keep your plan and its tokens until ${date}.`;
    return { title, message, illustration: 'mascot-wave' };
  }
  const change = renewalTier === planTier ? 'Renews' : `Changes to ${TIER_NAMES[renewalTier]}`;
  const message = `${change} on ${date} with ${formatTierTokens(renewalTier)}.`;
  return { title, message, illustration };
}

/** The tier that the user already pays for, or will when the free week ends. */
export function getSubscribedTier(account: Account, isPlanActive: boolean): PaidTier | null {
  const { planTier, renewalTier } = account;
  const isPaid = planTier !== 'none' && planTier !== 'trial' && isPlanActive;
  return isPaid ? planTier : renewalTier;
}

export interface PlanOffer {
  /** Null when `tier` is already the next period's tier, so that there is nothing to buy. */
  actionLabel: string | null;
  terms: string;
  /** Says what the purchase ends, if it replaces the running period. */
  warning?: string;
}

const RENEWAL_TERMS =
  'Renews automatically unless you cancel in your store account at least 24 hours ahead. ' +
  'Plan tokens don’t carry over.';

function describeLostTokens({ planTokens }: Account): string {
  const verb = planTokens === 1 ? 'expires' : 'expire';
  return `the ${formatCount(planTokens, 'plan token')} you have left ${verb}`;
}

/** Says what a paid period that starts now would end. */
function describeReplacement(account: Account, isPlanActive: boolean): string | undefined {
  if (!isPlanActive) return undefined;
  const ending =
    account.planTier === 'trial' ? 'This ends your free week now' : 'This starts a new month now';
  if (account.planTokens > 0) return `${ending}, and ${describeLostTokens(account)}.`;
  return account.planTier === 'trial' ? `${ending}.` : undefined;
}

/** Says what buying `product`, the plan `tier`, would do and cost. */
export function describeOffer(
  account: Account,
  isPlanActive: boolean,
  tier: PaidTier,
  product: StorefrontProduct,
): PlanOffer {
  const name = TIER_NAMES[tier];
  const price = `${product.price} a month.`;
  const subscribedTier = getSubscribedTier(account, isPlanActive);
  const createOffer = (actionLabel: string | null, priceTerms: string): PlanOffer => ({
    actionLabel,
    terms: `${priceTerms} ${RENEWAL_TERMS}`,
  });

  const warning = describeReplacement(account, isPlanActive);
  if (account.renewalTier === tier) return createOffer(null, price);
  if (subscribedTier === tier) return createOffer(`Keep ${name}`, price);
  if (subscribedTier && isUpgrade(subscribedTier, tier)) {
    return { ...createOffer(`Upgrade to ${name}`, `Starts now, at ${price}`), warning };
  }
  if (subscribedTier) {
    return createOffer(`Switch to ${name}`, `Starts at your next renewal, at ${price}`);
  }
  const actionLabel = `Subscribe to ${name}`;
  if (!product.hasFreeTrial) return { ...createOffer(actionLabel, price), warning };
  const trialTokens = account.trialUsed
    ? 'New tokens come with your first payment.'
    : `The free week has ${TRIAL_TOKEN_COUNT} tokens.`;
  return createOffer(actionLabel, `Free for 7 days, then ${price} ${trialTokens}`);
}
