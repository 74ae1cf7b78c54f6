import { afterAll, expect, it } from 'vitest';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';

const PROFILE = { handle: 'mia', displayName: 'Mia', portrait: null };

const { getClient, cleanUp } = await createRulesEnvironment({
  'profiles/active': PROFILE,
  'accountDeletions/deleted': { keepUntil: 0 },
});
afterAll(cleanUp);

it('lets an old ID token write no profile', async () => {
  const writeProfile = (uid: string) => getClient(uid).doc(`profiles/${uid}`).set(PROFILE);

  expect(await isAllowed(writeProfile('active'))).toBe(true);
  expect(await isAllowed(writeProfile('deleted'))).toBe(false);
});
