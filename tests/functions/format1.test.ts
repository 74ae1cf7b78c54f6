import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import type { z } from 'zod';
import { accountSchema, ledgerEntrySchema } from '../../common/account';
import { aiJobSnapshotSchema } from '../../common/aiJobs';
import { profileSchema } from '../../common/profile';
import {
  blockedUserSchema,
  friendshipSchema,
  likeSchema,
  sharedSnapSchema,
} from '../../common/social';
import { deleteAccount, resumeAccountDeletions } from '../../functions/src/accounts/deleteAccount';
import { exportAccountData } from '../../functions/src/accounts/exportAccountData';
import { readIdentityHistory } from '../../functions/src/accounts/identityHistory';
import { checkHandle } from '../../functions/src/accounts/handles';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { refundOverdueAiJobs } from '../../functions/src/ai/jobs/refundOverdueAiJobs';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { respondToFriendRequest } from '../../functions/src/social/friends/friendRequests';
import { setLike } from '../../functions/src/social/snaps/likes';
import { getSnapState, withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import {
  authorizeDownload,
  deleteAbandonedUploads,
} from '../../functions/src/social/uploads/uploads';
import { createJobId } from '../support/server/aiFixtures';
import { runJob } from '../support/server/aiJobs';
import { findDocumentsContaining } from '../support/server/scanDatabase';
import { readLikes, sendRequestTo } from '../support/server/socialFixtures';
import { readBalance, readLedgerRows } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

const DAY_MS = 24 * 60 * 60 * 1000;
const HASH_KEY = 'test-key';

const { documents, receipts } = JSON.parse(
  readFileSync('tests/fixtures/format-1/firestore.json', 'utf8'),
  (_key, value) => (value?.base64 ? Buffer.from(value.base64, 'base64') : value),
);
const SHARED_MEDIA_KEY = documents['users/mia/snaps/photo'].mediaKey;

function getJobId(jobNumber: number) {
  return { uid: 'mia', jobId: `00000000-0000-4000-8000-00000000000${jobNumber}` };
}

/** Writes the fixture to a new project. Mia has 230 plan tokens and 160 permanent tokens. */
async function loadFixture() {
  const storefront = createTestStorefront();
  const { firestore, auth } = storefront.context;
  const batch = firestore.batch();
  for (const path of Object.keys(documents)) batch.set(firestore.doc(path), documents[path]);
  await batch.commit();
  await auth.importUsers([{ uid: 'mia', email: 'mia@example.com' }]);
  return storefront;
}

describe('documents in format 1 that the app reads', () => {
  it.each<[string, z.ZodType]>([
    ['users', accountSchema],
    ['ledger', ledgerEntrySchema],
    ['profiles', profileSchema],
    ['friendships', friendshipSchema],
    ['blockedUsers', blockedUserSchema],
    ['snaps', sharedSnapSchema],
    ['likes', likeSchema],
  ])('parse in collection %s', (collectionId, schema) => {
    const paths = Object.keys(documents).filter((path) => path.split('/').at(-2) === collectionId);

    expect(paths).not.toEqual([]);
    expect(paths.filter((path) => !schema.safeParse(documents[path]).success)).toEqual([]);
  });
});

describe('an account in format 1', () => {
  it('keeps its handle', async () => {
    const { context } = await loadFixture();
    const { uid } = await context.auth.createUser({});

    expect(await checkHandle(context, uid, 'mia')).toEqual({ isAvailable: false });
  });

  it('is exported with every kind of data', async () => {
    const { context } = await loadFixture();

    expect(await exportAccountData(context, 'mia')).toMatchObject({
      account: { planTier: 'pro' },
      profile: { displayName: 'Mia' },
      ledger: { length: 15 },
      aiJobs: { length: 8 },
      social: { sharedSnaps: [{ id: 'photo' }], likesGiven: [{ ownerId: 'noor' }] },
      billing: { subscriptions: [{ productId: 'pro_monthly' }] },
    });
  });

  it('leaves no document when it is deleted', async () => {
    const { context } = await loadFixture();
    const dependencies = { getIdentityHashKey: () => HASH_KEY, revokeAppleTokens: vi.fn() };

    await deleteAccount(context, dependencies, {
      uid: 'mia',
      requestId: 'request',
      signedInAt: context.clock.getNowMs(),
    });
    // The deletion's marker stays until the running job has timed out.
    context.clock.advanceTime(DAY_MS);
    await resumeAccountDeletions(context);

    expect(await findDocumentsContaining(context.firestore, 'mia')).toEqual([]);
  });

  it('still counts as having used the trial after its deletion', async () => {
    const { context } = await loadFixture();

    const { uid } = await context.auth.createUser({ email: 'gone@example.com' });

    expect(await readIdentityHistory(context, HASH_KEY, uid)).toMatchObject({ trialUsed: true });
  });
});

describe('billing documents in format 1', () => {
  it('continue the ledger after its last entry', async () => {
    const { context } = await loadFixture();

    await runJob(context, createJobId('mia'));

    expect((await readLedgerRows(context, 'mia')).slice(15)).toEqual([['aiSpend', 'plan', -10]]);
  });

  it.each(['pack', 'plan'])('grant nothing for the repeated receipt of a %s', async (kind) => {
    const { context, verifyReceipt } = await loadFixture();

    await verifyReceipt('mia', receipts[kind]);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 160 });
  });

  it('renew the plan', async () => {
    const { context, renewSubscription, checkPlans } = await loadFixture();
    context.clock.advanceTime(30 * DAY_MS);
    await renewSubscription(receipts.plan);

    await checkPlans();

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 300, permanentTokens: 160 });
  });

  it('end a trial that is due', async () => {
    const { context, checkPlans } = await loadFixture();
    context.clock.advanceTime(7 * DAY_MS);

    await checkPlans();

    expect(await readAccount(context, 'noor')).toMatchObject({ planTier: 'none', planTokens: 0 });
  });

  it('revoke a refunded pack', async () => {
    const { context, updatePurchase, checkRefunds } = await loadFixture();
    await updatePurchase(receipts.pack, { status: 'revoked' });
    context.clock.advanceTime(DAY_MS);

    await checkRefunds();

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 60 });
  });

  it('reward the owner of an invite code', async () => {
    const { context } = await loadFixture();

    await redeemInvite(context, 'kai', documents['users/mia'].inviteCode);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 190 });
  });
});

describe('AI jobs in format 1', () => {
  it.each([
    [1, { status: 'done', result: null }],
    [2, { status: 'done', result: { kind: 'avatar' } }],
    [3, { status: 'done', result: { kind: 'film' } }],
    [4, { status: 'done', result: { kind: 'cutout', cutouts: { length: 2 } } }],
    [5, { status: 'failed', errorCode: 'aiFailed' }],
    [6, { status: 'failed', errorCode: 'jobNotReceived' }],
    [7, { status: 'awaitingSelection', result: { candidates: { length: 3 } } }],
    [8, { status: 'running', result: null }],
  ])('resume job %i as %j', async (jobNumber, expectedSnapshot) => {
    const { context } = await loadFixture();

    const snapshot = await resumeAiJob(context, getJobId(jobNumber));

    expect(aiJobSnapshotSchema.parse(snapshot)).toMatchObject(expectedSnapshot);
  });

  it('count the held tokens towards a selection', async () => {
    const { context } = await loadFixture();

    await settleCutoutJob(context, getJobId(7), [
      { candidateIndexes: [0] },
      { candidateIndexes: [1] },
    ]);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 220, permanentTokens: 160 });
  });

  it('refund the two pending jobs once they are overdue', async () => {
    const { context } = await loadFixture();
    context.clock.advanceTime(DAY_MS);

    await refundOverdueAiJobs(context);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 250, permanentTokens: 160 });
  });
});

describe('social documents in format 1', () => {
  it('serve a shared photo to a friend', async () => {
    const { context } = await loadFixture();

    const { contentType } = await authorizeDownload(context, 'noor', SHARED_MEDIA_KEY);

    expect(contentType).toBe('image/jpeg');
    expect(await context.blobStore.readBlob(SHARED_MEDIA_KEY)).toEqual(
      documents[`media/${SHARED_MEDIA_KEY}/chunks/0`].bytes,
    );
  });

  it('refuse a shared photo to a user whose request is pending', async () => {
    const { context } = await loadFixture();

    const download = authorizeDownload(context, 'kai', SHARED_MEDIA_KEY);

    await expect(download).rejects.toMatchObject({ code: 'notFound' });
  });

  it('accept a pending request', async () => {
    const { context } = await loadFixture();

    await respondToFriendRequest(context, 'mia', 'kai', true);

    expect((await context.firestore.doc('friendships/kai_mia').get()).get('status')).toBe(
      'accepted',
    );
  });

  it('keep a block', async () => {
    const { context } = await loadFixture();

    const request = sendRequestTo(context, 'lee', 'mia');

    await expect(request).rejects.toMatchObject({ code: 'unknownHandle' });
  });

  it('add a like to the stored one', async () => {
    const { context } = await loadFixture();

    await setLike(context, 'zuri', { ownerId: 'mia', snapId: 'photo', isLiked: true });

    expect(await readLikes(context, 'mia', 'photo')).toEqual({
      likeCount: 2,
      likerIds: ['noor', 'zuri'],
    });
  });

  it('delete the media of a snap that is withdrawn', async () => {
    const { context } = await loadFixture();

    await withdrawSnap(context, 'mia', 'photo');

    expect(await context.blobStore.readBlob(SHARED_MEDIA_KEY)).toBeNull();
  });

  it('keep the revision of a withdrawn snap', async () => {
    const { context } = await loadFixture();

    expect(await getSnapState(context, 'mia', 'withdrawn')).toEqual({
      revision: 1,
      sharedSnap: null,
    });
  });

  it('lose only the abandoned upload to the cleanup', async () => {
    const { context } = await loadFixture();
    context.clock.advanceTime(DAY_MS);

    await deleteAbandonedUploads(context);

    const uploads = await context.firestore.collection('users/mia/uploads').get();
    expect(uploads.docs.map(({ id }) => id)).toEqual([SHARED_MEDIA_KEY]);
  });
});
