import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../../functions/src/accounts/createAccount';
import { readIdentityHistory } from '../../functions/src/accounts/identityHistory';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { startTrial } from '../../functions/src/accounts/startTrial';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { createUser, deleteUser, HASH_KEY } from '../support/server/deletionFixtures';
import {
  createTestAccount,
  createTestContext,
  createUniqueId,
  readBalance,
  type TestContext,
} from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

describe('a new account after a deletion', () => {
  it('cannot use a pack’s receipt again', async () => {
    const { context, buyProduct, verifyReceipt } = createTestStorefront();
    const uid = await createUser(context);
    const receipt = await buyProduct(uid, 'tokens_100', {
      accountToken: await issueAccountToken(context, uid),
    });
    await deleteUser(context, uid);
    const newUid = await createTestAccount(context);

    await Promise.allSettled([verifyReceipt(newUid, receipt)]);

    expect(await readBalance(context, newUid)).toEqual({ planTokens: 0, permanentTokens: 0 });
  });

  it('can restore a running subscription', async () => {
    const { context, buyProduct, verifyReceipt } = createTestStorefront();
    const uid = await createUser(context);
    const receipt = await buyProduct(uid, 'pro_monthly', {
      accountToken: await issueAccountToken(context, uid),
    });
    await deleteUser(context, uid);
    const newUid = await createTestAccount(context);

    await verifyReceipt(newUid, receipt);

    expect((await readAccount(context, newUid)).planTier).toBe('pro');
  });

  it.each([
    [HASH_KEY, true],
    ['other-key', false],
  ])('under hash key %s has trialUsed %s for the same email', async (hashKey, trialUsed) => {
    const context = createTestContext();
    const email = `${createUniqueId()}@example.com`;
    await deleteUser(context, await createUser(context, { trialUsed: true }, email));

    const { uid } = await context.auth.createUser({ email: email.toUpperCase() });

    expect(await readIdentityHistory(context, hashKey, uid)).toMatchObject({
      trialUsed,
      hasRedeemedInvite: false,
    });
  });

  async function readTrialUsed(context: TestContext, email: string) {
    const { uid } = await context.auth.createUser({ email });
    return (await readIdentityHistory(context, HASH_KEY, uid)).trialUsed;
  }

  it.each([
    ['ann@example.com', 'ann+1@example.com', true],
    ['a.nn+1@gmail.com', 'an.n@googlemail.com', true],
    ['a.nn@example.com', 'ann@example.com', false],
  ])('after %s, %s has trialUsed %s', async (oldEmail, newEmail, trialUsed) => {
    const context = createTestContext();
    const prefix = createUniqueId();
    await deleteUser(context, await createUser(context, { trialUsed: true }, prefix + oldEmail));

    expect(await readTrialUsed(context, prefix + newEmail)).toBe(trialUsed);
  });

  it('inherits a stored hash of the address as typed', async () => {
    const context = createTestContext();
    const email = `a.${createUniqueId()}+1@gmail.com`;
    const hash = createHmac('sha256', HASH_KEY).update(`email:${email}`).digest('hex');
    await context.firestore.doc(`identityHashes/${hash}`).set({ trialUsed: true });

    expect(await readTrialUsed(context, email)).toBe(true);
  });

  it('inherits the history of an address that was changed before the deletion', async () => {
    const context = createTestContext();
    const email = `${createUniqueId()}@example.com`;
    const { uid } = await context.auth.createUser({ email });
    await createAccount(context, uid, 'ann', await readIdentityHistory(context, HASH_KEY, uid));
    await startTrial(context, uid);
    await context.auth.updateUser(uid, { email: `other-${email}` });
    await deleteUser(context, uid);

    expect(await readTrialUsed(context, email)).toBe(true);
  });

  it('inherits the history of the same Apple identity with another email', async () => {
    const context = createTestContext();
    const providerData = [{ providerId: 'apple.com', uid: createUniqueId() }];
    const [oldUid, newUid] = [createUniqueId(), createUniqueId()];
    await context.auth.importUsers([{ uid: oldUid, email: `${oldUid}@example.com`, providerData }]);
    await deleteUser(context, await createTestAccount(context, { trialUsed: true }, oldUid));

    await context.auth.importUsers([{ uid: newUid, email: `${newUid}@example.com`, providerData }]);

    expect((await readIdentityHistory(context, HASH_KEY, newUid)).trialUsed).toBe(true);
  });
});
