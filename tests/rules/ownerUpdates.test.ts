import { afterAll, describe, expect, it } from 'vitest';
import { MAX_DISPLAY_NAME_LENGTH } from '../../common/displayName';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { avatarTraitsSchema } from '../../common/sprite/schemas';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';

const { getClient, cleanUp } = await createRulesEnvironment({
  'users/owner': { aiConsentVersion: null, planTier: 'none', permanentTokens: 0, trialUsed: true },
  'profiles/owner': { handle: 'mia', displayName: 'mia', portrait: null },
  'friendships/friend_owner': { memberIds: ['friend', 'owner'], status: 'accepted' },
});
afterAll(cleanUp);

const ownerClient = getClient('owner');

describe('users/{uid}', () => {
  const account = ownerClient.doc('users/owner');

  it('lets the owner record the recipient that they agreed to', async () => {
    expect(await isAllowed(account.update({ aiConsentRecipient: 'Acme AI' }))).toBe(true);
  });

  it.each([1, null])('lets the owner set aiConsentVersion to %s', async (aiConsentVersion) => {
    expect(await isAllowed(account.update({ aiConsentVersion }))).toBe(true);
  });

  it.each([
    { aiConsentVersion: '1' },
    { aiConsentVersion: 1.5 },
    { aiConsentRecipient: 1 },
    { aiConsentRecipient: 'a'.repeat(61) },
    { aiConsentVersion: 1, permanentTokens: 100 },
    { planTier: 'pro' },
    { trialUsed: false },
    { isSuspended: false },
  ])('denies the owner %j', async (fields) => {
    expect(await isAllowed(account.update(fields))).toBe(false);
  });

  it("denies a friend the owner's consent", async () => {
    const request = getClient('friend').doc('users/owner').update({ aiConsentVersion: 1 });

    expect(await isAllowed(request)).toBe(false);
  });
});

describe('profiles/{uid}', () => {
  const profile = ownerClient.doc('profiles/owner');

  it.each([
    { displayName: 'M' },
    { displayName: 'm'.repeat(MAX_DISPLAY_NAME_LENGTH) },
    { displayName: 'み'.repeat(MAX_DISPLAY_NAME_LENGTH) },
    { portrait: null },
  ])('lets the owner set %j', async (fields) => {
    expect(await isAllowed(profile.update(fields))).toBe(true);
  });

  it.each([
    { displayName: '' },
    { displayName: '  ' },
    { displayName: 'm'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
    { displayName: 7 },
    { handle: 'noor' },
    { portrait: 'text' },
    { portrait: {} },
  ])('denies the owner %j', async (fields) => {
    expect(await isAllowed(profile.update(fields))).toBe(false);
  });

  it("denies a friend the owner's display name", async () => {
    const request = getClient('friend').doc('profiles/owner').update({ displayName: 'Noor' });

    expect(await isAllowed(request)).toBe(false);
  });

  function updatePortrait(traits: object) {
    return isAllowed(profile.update({ portrait: { ...DEFAULT_AVATAR_TRAITS, ...traits } }));
  }

  const traitOptions = Object.entries(avatarTraitsSchema.shape).flatMap(([traitName, schema]) =>
    'options' in schema ? schema.options.map((option) => [traitName, option]) : [],
  );

  it.each(traitOptions)('allows a portrait whose %s is %s', async (traitName, option) => {
    expect(await updatePortrait({ [traitName]: option })).toBe(true);
  });

  it.each(Object.keys(avatarTraitsSchema.shape))('validates the portrait %s', async (traitName) => {
    expect(await updatePortrait({ [traitName]: '#ffffff invalid' })).toBe(false);
  });

  it.each(avatarTraitsSchema.shape.eyebrowShape.unwrap().options)(
    'allows a portrait with every optional trait and %s eyebrows',
    async (eyebrowShape) => {
      const colors = { eyebrowColor: '#55332b', lipstickColor: '#c62c3c' };
      const flags = {
        hasGrin: true,
        hasFreckles: true,
        hasSmileLines: true,
        hasForeheadLines: false,
      };

      expect(await updatePortrait({ eyebrowShape, ...colors, ...flags })).toBe(true);
    },
  );

  it.each(Object.keys(DEFAULT_AVATAR_TRAITS))('denies a portrait without %s', async (traitName) => {
    const entries = Object.entries(DEFAULT_AVATAR_TRAITS).filter(([name]) => name !== traitName);

    expect(await isAllowed(profile.update({ portrait: Object.fromEntries(entries) }))).toBe(false);
  });

  it('denies a portrait with body data', async () => {
    expect(await updatePortrait({ weightKg: 58 })).toBe(false);
  });
});
