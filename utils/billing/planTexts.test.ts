import type { Account } from '../../common/account';
import type { PaidTier } from '../../common/products';
import { buildAccount } from '../../tests/support/app/builders';
import { describeOffer, describePlan } from './planTexts';

const NOW_MS = new Date(2030, 0, 1, 12).getTime();
const planRenewsAt = new Date(2030, 0, 4, 12).getTime();
const PRO: Partial<Account> = {
  planTier: 'pro',
  renewalTier: 'pro',
  trialUsed: true,
  planRenewsAt,
};
const TRIAL: Partial<Account> = { ...PRO, planTier: 'trial', renewalTier: null };

it.each<[Partial<Account>, RegExp]>([
  [{}, /^Your first week is free/],
  [TRIAL, /^3 free days left Your free week ends on 4\sJanuary, with no charge/],
  [{ ...TRIAL, planRenewsAt: NOW_MS + 1 }, /^1 free day left/],
  [{ ...TRIAL, renewalTier: 'proPlus' }, /Pro Plus starts on 4\sJanuary, unless you cancel/],
  [PRO, /^You’re on Pro Renews on 4\sJanuary with 300 tokens/],
  [{ ...PRO, planTier: 'proPlus' }, /^You’re on Pro Plus Changes to Pro on 4\sJanuary/],
  [{ ...PRO, renewalTier: null }, /Cancelled\. .* until 4\sJanuary/],
  [{ ...PRO, planRenewsAt: NOW_MS }, /^Waiting for your renewal/],
  [{ ...TRIAL, planRenewsAt: NOW_MS }, /^Your plan has ended/],
  [{ trialUsed: true }, /^Your plan has ended/],
])('describes plan %#', (fields, expected) => {
  const { title, message } = describePlan(buildAccount(fields), NOW_MS);

  expect(`${title} ${message}`).toMatch(expected);
});

it.each<[Partial<Account>, PaidTier, boolean, string | null, RegExp]>([
  [{}, 'pro', true, 'Subscribe to Pro', /^Free for 7 days, then £5 a month\. The free week has/],
  [TRIAL, 'pro', true, 'Subscribe to Pro', /New tokens come with your first payment/],
  [TRIAL, 'pro', false, 'Subscribe to Pro', /^£5 a month\. Renews automatically/],
  [PRO, 'pro', false, null, /^£5 a month/],
  [PRO, 'proPlus', false, 'Upgrade to Pro Plus', /^Starts now/],
  [{ ...PRO, renewalTier: null }, 'pro', false, 'Keep Pro', /^£5 a month/],
  [
    { ...PRO, planTier: 'proPlus', renewalTier: 'proPlus' },
    'pro',
    false,
    'Switch to Pro',
    /^Starts at your next renewal/,
  ],
])('describes offer %#', (fields, tier, hasFreeTrial, actionLabel, terms) => {
  const account = buildAccount(fields);
  const product = { id: 'pro_monthly', store: 'appStore', price: '£5', hasFreeTrial } as const;

  expect(describeOffer(account, account.planTier !== 'none', tier, product)).toMatchObject({
    actionLabel,
    terms: expect.stringMatching(terms),
  });
});

it.each<[Partial<Account>, boolean, string | undefined]>([
  [
    { ...TRIAL, planTokens: 70 },
    false,
    'This ends your free week now, and the 70 plan tokens you have left expire.',
  ],
  [{ ...TRIAL, planTokens: 0 }, false, 'This ends your free week now.'],
  [{ ...TRIAL, planTokens: 70 }, true, undefined],
  [
    { ...PRO, planTokens: 1 },
    false,
    'This starts a new month now, and the 1 plan token you have left expires.',
  ],
  [{}, false, undefined],
])('warns of what offer %# ends', (fields, hasFreeTrial, warning) => {
  const account = buildAccount(fields);
  const product = { id: 'pro_plus_monthly', store: 'appStore', price: '£9', hasFreeTrial } as const;

  expect(describeOffer(account, account.planTier !== 'none', 'proPlus', product).warning).toBe(
    warning,
  );
});
