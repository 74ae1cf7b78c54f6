import { buildAccount } from '../../tests/support/app/builders';
import { findAiBlocker } from './findAiBlocker';

const action = { kind: 'avatar', tokenCost: 10, isOnline: true, nowMs: 1000 } as const;
const activePlan = { planTier: 'pro', planRenewsAt: 2000 } as const;

describe('findAiBlocker', () => {
  it('reports offline before anything else', () => {
    const account = buildAccount({ permanentTokens: 0, aiConsentVersion: null });

    expect(findAiBlocker({ ...action, account, isOnline: false })).toBe('offline');
  });

  it('reports the plan before the balance', () => {
    const account = buildAccount({ permanentTokens: 0, aiConsentVersion: null });

    expect(findAiBlocker({ ...action, account })).toBe('plan');
  });

  it('reports the balance before the consent', () => {
    const account = buildAccount({ ...activePlan, permanentTokens: 9, aiConsentVersion: null });

    expect(findAiBlocker({ ...action, account })).toBe('balance');
  });

  it('asks again for a consent of another version', () => {
    const account = buildAccount({ ...activePlan, aiConsentVersion: 0 });

    expect(findAiBlocker({ ...action, account })).toBe('consent');
  });

  it('does not count the plan tokens of an ended period', () => {
    const endedTrial = { planTier: 'trial', planRenewsAt: 1000, planTokens: 100 } as const;
    const account = buildAccount({ ...endedTrial, permanentTokens: 0 });

    expect(findAiBlocker({ ...action, kind: 'cutout', account })).toBe('balance');
  });

  it('allows a cut-out without a plan', () => {
    const account = buildAccount({ planTier: 'none', permanentTokens: 10 });

    expect(findAiBlocker({ ...action, kind: 'cutout', account })).toBeNull();
  });
});
