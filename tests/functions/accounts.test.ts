import { describe, expect, it, vi } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { checkHandle, claimHandle } from '../../functions/src/accounts/handles';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { startTrial } from '../../functions/src/accounts/startTrial';
import { RATE_LIMITS } from '../../functions/src/social/rateLimits';
import { findDocumentsContaining } from '../support/server/scanDatabase';
import {
  createTestAccount,
  createTestContext,
  readBalance,
  readLedgerRows,
} from '../support/server/testContext';

const context = createTestContext();

async function createAuthUser() {
  return (await context.auth.createUser({})).uid;
}

async function readDocument(path: string) {
  return (await context.firestore.doc(path).get()).data();
}

describe('claimHandle', () => {
  it('creates an account without a plan, tokens or consent', async () => {
    const uid = await createAuthUser();

    await claimHandle(context, uid, 'mia');

    expect(await readAccount(context, uid)).toMatchObject({
      handle: 'mia',
      planTier: 'none',
      planTokens: 0,
      permanentTokens: 0,
      aiConsentVersion: null,
    });
  });

  it('creates a profile named after the handle', async () => {
    const uid = await createAuthUser();

    await claimHandle(context, uid, 'noor');

    expect(await readDocument(`profiles/${uid}`)).toEqual({
      handle: 'noor',
      displayName: 'noor',
      portrait: null,
      recentSnapTimes: [],
    });
  });

  it('registers an unambiguous six-character invite code', async () => {
    const uid = await createAuthUser();

    await claimHandle(context, uid, 'kai');

    const { inviteCode } = await readAccount(context, uid);
    expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    expect(await readDocument(`inviteCodes/${inviteCode}`)).toEqual({ uid });
  });

  it('keeps the first handle of a caller who claims again', async () => {
    const uid = await createAuthUser();
    await claimHandle(context, uid, 'first');

    expect(await claimHandle(context, uid, 'second')).toEqual({ handle: 'first' });
    expect(await readDocument('handles/second')).toBeUndefined();
  });

  it('gives a handle to one of two parallel callers', async () => {
    const uids = [await createAuthUser(), await createAuthUser()];

    const outcomes = await Promise.allSettled(uids.map((uid) => claimHandle(context, uid, 'lee')));

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'handleTaken' } },
    ]);
  });

  it('accepts a handle that Firestore reserves as a document ID', async () => {
    const uid = await createAuthUser();

    expect(await claimHandle(context, uid, '__mia__')).toEqual({ handle: '__mia__' });
  });

  it('refuses a deleted Auth user', async () => {
    const uid = await createAuthUser();
    await context.auth.deleteUser(uid);

    await expect(claimHandle(context, uid, 'deleted')).rejects.toMatchObject({
      code: 'accountNotFound',
    });
  });
});

describe('checkHandle', () => {
  it('reports an unclaimed handle as available', async () => {
    const uid = await createAuthUser();

    expect(await checkHandle(context, uid, 'unclaimed')).toEqual({ isAvailable: true });
  });

  it("reports another user's handle as unavailable", async () => {
    await claimHandle(context, await createAuthUser(), 'claimed');
    const uid = await createAuthUser();

    expect(await checkHandle(context, uid, 'claimed')).toEqual({ isAvailable: false });
  });

  it('refuses a caller who has an account', async () => {
    const uid = await createAuthUser();
    await claimHandle(context, uid, 'member');

    await expect(checkHandle(context, uid, 'unclaimed')).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  it('refuses a check past the rate limit, but not the claim', async () => {
    const uid = await createAuthUser();
    await checkHandle(context, uid, 'limited');
    await context.firestore
      .doc(`users/${uid}/rateLimits/handleCheck`)
      .update({ requestCount: RATE_LIMITS.handleCheck.maxRequestCount });

    await expect(checkHandle(context, uid, 'limited')).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect(await claimHandle(context, uid, 'limited')).toEqual({ handle: 'limited' });
  });

  it('leaves no counter after the deletion of the user, and refuses later calls', async () => {
    const ownContext = createTestContext();
    const { uid } = await ownContext.auth.createUser({});
    await checkHandle(ownContext, uid, 'unclaimed');
    const dependencies = { getIdentityHashKey: () => 'key', revokeAppleTokens: vi.fn() };

    await deleteAccount(ownContext, dependencies, {
      uid,
      requestId: 'request',
      signedInAt: ownContext.clock.getNowMs(),
    });
    expect(await findDocumentsContaining(ownContext.firestore, uid)).toEqual([]);

    await expect(checkHandle(ownContext, uid, 'unclaimed')).rejects.toMatchObject({
      code: 'accountNotFound',
    });
    expect(await findDocumentsContaining(ownContext.firestore, uid)).toEqual([]);
  });
});

describe('startTrial', () => {
  it('grants 100 plan tokens for one week', async () => {
    const uid = await createTestAccount(context);

    await startTrial(context, uid);

    expect(await readAccount(context, uid)).toMatchObject({
      planTier: 'trial',
      planTokens: 100,
      trialUsed: true,
      renewalTier: null,
      planRenewsAt: Date.UTC(2030, 0, 8),
      planCheckAt: Date.UTC(2030, 0, 8),
    });
  });

  it('grants once for two parallel calls', async () => {
    const uid = await createTestAccount(context);

    await Promise.allSettled([startTrial(context, uid), startTrial(context, uid)]);

    expect(await readLedgerRows(context, uid)).toEqual([['trialGrant', 'plan', 100]]);
  });

  it('refuses a second trial', async () => {
    const uid = await createTestAccount(context, { trialUsed: true });

    await expect(startTrial(context, uid)).rejects.toMatchObject({ code: 'trialAlreadyUsed' });
  });

  it('does not replace a paid plan', async () => {
    const uid = await createTestAccount(context, { planTier: 'pro', planTokens: 300 });

    await expect(startTrial(context, uid)).rejects.toMatchObject({ code: 'trialAlreadyUsed' });
    expect(await readBalance(context, uid)).toEqual({ planTokens: 300, permanentTokens: 0 });
  });
});
