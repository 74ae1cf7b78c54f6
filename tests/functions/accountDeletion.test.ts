import { describe, expect, it, vi } from 'vitest';
import { AI_FUNCTION_TIMEOUT_MS } from '../../common/aiJobs';
import { createAccount } from '../../functions/src/accounts/createAccount';
import {
  checkAccountDeletion,
  resumeAccountDeletions,
} from '../../functions/src/accounts/deleteAccount';
import { exportAccountData } from '../../functions/src/accounts/exportAccountData';
import { checkHandle } from '../../functions/src/accounts/handles';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { blockUser } from '../../functions/src/social/friends/endFriendship';
import { reportUser } from '../../functions/src/social/moderation/reportUser';
import { setLike } from '../../functions/src/social/snaps/likes';
import { createJobId } from '../support/server/aiFixtures';
import { runJob, startPendingJob } from '../support/server/aiJobs';
import { createUser, deleteUser, REQUEST_ID } from '../support/server/deletionFixtures';
import { findDocumentsContaining } from '../support/server/scanDatabase';
import {
  createFriendOf,
  prepareSnap,
  readLikes,
  sendRequestTo,
  shareSnap,
} from '../support/server/socialFixtures';
import {
  createTestAccount,
  createTestContext,
  createUniqueId,
} from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

const APPLE_AUTHORIZATION = { code: 'code', redirectUri: 'https://relay.test' };

/** Creates a user who has used every feature that the server stores. */
async function createActiveUser() {
  const storefront = createTestStorefront();
  const { context } = storefront;
  const uid = await createUser(context);
  const friendId = await createFriendOf(context, uid);
  const [inviterId, inviteeId, requesterId] = await Promise.all(
    [1, 2, 3].map(() => createTestAccount(context)),
  );
  await redeemInvite(context, uid, (await readAccount(context, inviterId)).inviteCode);
  await redeemInvite(context, inviteeId, (await readAccount(context, uid)).inviteCode);
  const accountToken = await issueAccountToken(context, uid);
  await storefront.buyProduct(uid, 'tokens_100', { accountToken });
  await storefront.buyProduct(uid, 'pro_monthly', { accountToken });
  await runJob(context, createJobId(uid));
  for (const [ownerId, likerId] of [
    [uid, friendId],
    [friendId, uid],
  ]) {
    await shareSnap(context, ownerId);
    await setLike(context, likerId, { ownerId, snapId: 'snap', isLiked: true });
    await reportUser(context, {
      reporterId: likerId,
      reportedId: ownerId,
      snapId: 'snap',
      reason: 'spam',
    });
  }
  await prepareSnap(context, uid, 'unpublished');
  await sendRequestTo(context, requesterId, uid);
  await sendRequestTo(context, inviterId, uid);
  await blockUser(context, uid, inviterId);
  await sendRequestTo(context, uid, inviteeId);
  await blockUser(context, inviteeId, uid);
  return { context, uid, friendId };
}

describe('a user who used every feature', () => {
  it('leaves no document, chunk or Auth user', async () => {
    const { context, uid, friendId } = await createActiveUser();
    const { handle, inviteCode } = await readAccount(context, uid);
    const { email } = await context.auth.getUser(uid);
    const pathsBefore = await findDocumentsContaining(context.firestore, uid);

    await deleteUser(context, uid);

    expect(pathsBefore.length).toBeGreaterThan(25);
    for (const text of [uid, handle, inviteCode, email!]) {
      expect(await findDocumentsContaining(context.firestore, text)).toEqual([]);
    }
    const chunks = await context.firestore.collectionGroup('chunks').get();
    const blobs = await Promise.all(chunks.docs.map(({ ref }) => ref.parent.parent!.get()));
    expect(blobs.map((blob) => blob.get('ownerId'))).toEqual([friendId]);
    expect(await readLikes(context, friendId)).toEqual({ likeCount: 0, likerIds: [] });
    await expect(context.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('gets every kind of server data in the export', async () => {
    const { context, uid, friendId } = await createActiveUser();

    expect(await exportAccountData(context, uid)).toMatchObject({
      signIn: { uid },
      account: { planTier: 'pro' },
      profile: { portrait: null },
      ledger: expect.arrayContaining([expect.objectContaining({ reason: 'aiSpend' })]),
      aiJobs: [{ kind: 'dressUp' }],
      social: { sharedSnaps: [{ id: 'snap' }], likesGiven: [{ ownerId: friendId }] },
      billing: { subscriptions: [{ productId: 'pro_monthly' }] },
    });
  });
});

it('refuses a sign-in older than five minutes, and keeps the account', async () => {
  const context = createTestContext();
  const uid = await createUser(context);

  const deletion = deleteUser(context, uid, { signedInAt: context.clock.getNowMs() - 300_001 });

  await expect(deletion).rejects.toMatchObject({ code: 'recentSignInRequired' });
  expect(await checkAccountDeletion(context, REQUEST_ID)).toBe(false);
});

it('deletes a user who never claimed a handle', async () => {
  const context = createTestContext();
  const { uid } = await context.auth.createUser({ email: `${createUniqueId()}@example.com` });
  await checkHandle(context, uid, createUniqueId());

  await deleteUser(context, uid);

  expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
  await expect(context.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('keeps no rate limit counter of a handle check after the deletion', async () => {
  const context = createTestContext();
  const uid = await createUser(context);
  await deleteUser(context, uid);

  const handleCheck = checkHandle(context, uid, createUniqueId());

  await expect(handleCheck).rejects.toMatchObject({ code: 'accountNotFound' });
  expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
});

it('deletes the account although Apple’s revocation fails', async () => {
  const context = createTestContext();
  const uid = await createUser(context);
  const revokeAppleTokens = vi.fn().mockRejectedValue(new Error('Test outage'));

  await deleteUser(context, uid, { appleAuthorization: APPLE_AUTHORIZATION }, revokeAppleTokens);

  expect(revokeAppleTokens).toHaveBeenCalledWith(APPLE_AUTHORIZATION);
  expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
});

describe('an interrupted deletion', () => {
  async function interruptDeletion() {
    const context = createTestContext();
    const uid = await createUser(context);
    await shareSnap(context, uid);
    vi.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Test outage'));
    await expect(deleteUser(context, uid)).rejects.toThrow('Test outage');
    return { context, uid };
  }

  it('counts as done for the app', async () => {
    const { context } = await interruptDeletion();

    expect(await checkAccountDeletion(context, REQUEST_ID)).toBe(true);
  });

  it('is not revealed to a caller who knows only the uid', async () => {
    const { context, uid } = await interruptDeletion();

    expect(await checkAccountDeletion(context, uid)).toBe(false);
  });

  it('lets the uid create no new account', async () => {
    const { context, uid } = await interruptDeletion();

    await expect(createAccount(context, uid, 'mia')).rejects.toMatchObject({
      code: 'accountNotFound',
    });
  });

  it('is finished by the schedule', async () => {
    const { context, uid } = await interruptDeletion();

    await resumeAccountDeletions(context);

    expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
  });

  it('is finished by another call, however old the sign-in', async () => {
    const { context, uid } = await interruptDeletion();

    await deleteUser(context, uid, { signedInAt: 0 });

    expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
  });
});

it('removes the result of a job that finishes after the deletion', async () => {
  const context = createTestContext();
  const uid = await createUser(context);
  const job = await startPendingJob(context, uid);
  await deleteUser(context, uid);
  await expect(job.resolveProvider()).rejects.toMatchObject({ code: 'accountNotFound' });
  context.clock.advanceTime(AI_FUNCTION_TIMEOUT_MS);

  await resumeAccountDeletions(context);

  expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
});
