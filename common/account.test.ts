import { describe, expect, it } from 'vitest';
import { getSpendableBalance, handleSchema, type Account } from './account';

describe('handleSchema', () => {
  it.each([' @Mia ', '@ mia', 'ＭＩＡ'])('normalises "%s" to "mia"', (text) => {
    expect(handleSchema.parse(text)).toBe('mia');
  });

  it.each([
    ['mi', 'Use at least 3 characters.'],
    ['m'.repeat(21), 'Use at most 20 characters.'],
    ['mia rose', 'Use only a–z, 0–9 and _.'],
  ])('refuses "%s" with its reason', (text, message) => {
    expect(handleSchema.safeParse(text).error?.issues[0].message).toBe(message);
  });
});

describe('getSpendableBalance', () => {
  const account = {
    planTier: 'pro',
    planRenewsAt: 1000,
    planTokens: 120,
    permanentTokens: 50,
  } as Account;

  it('includes plan tokens during the period', () => {
    expect(getSpendableBalance(account, 999)).toEqual({ planTokens: 120, permanentTokens: 50 });
  });

  it('excludes plan tokens from the end of the period', () => {
    expect(getSpendableBalance(account, 1000)).toEqual({ planTokens: 0, permanentTokens: 50 });
  });
});
