import { afterAll, expect, it } from 'vitest';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';

const PROFILE = { handle: 'mia', displayName: 'Mia', portrait: null };

const { getClient, cleanUp } = await createRulesEnvironment({
  'profiles/active': PROFILE,
  'accountDeletions/deleted': { keepUntil: 0 },
  'identityHashes/hash': { trialUsed: true },
});
afterAll(cleanUp);

it('lets an old ID token write no profile', async () => {
  const writeProfile = (uid: string) => getClient(uid).doc(`profiles/${uid}`).set(PROFILE);

  expect(await isAllowed(writeProfile('active'))).toBe(true);
  expect(await isAllowed(writeProfile('deleted'))).toBe(false);
});

it.each(['accountDeletions/deleted', 'identityHashes/hash'])(
  'closes %s to clients',
  async (path) => {
    const document = getClient('deleted').doc(path);

    const outcomes = await Promise.all(
      [document.get(), document.set({}), document.delete()].map(isAllowed),
    );

    expect(outcomes).toEqual([false, false, false]);
  },
);
