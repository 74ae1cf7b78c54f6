import { AI_FUNCTION_TIMEOUT_MS } from '../../../../common/aiJobs';
import { createAccount } from '../../../../functions/src/accounts/createAccount';
import {
  deleteAccount,
  resumeAccountDeletions,
} from '../../../../functions/src/accounts/deleteAccount';
import { readAccount } from '../../../../functions/src/accounts/lockAccount';
import { startTrial } from '../../../../functions/src/accounts/startTrial';
import { cleanUpAiJobs } from '../../../../functions/src/ai/jobs/cleanUpAiJobs';
import { refundOverdueAiJobs } from '../../../../functions/src/ai/jobs/refundOverdueAiJobs';
import { resumeAiJob } from '../../../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../../../functions/src/ai/jobs/settleCutoutJob';
import { redeemInvite } from '../../../../functions/src/billing/redeemInvite';
import { DAY_MS } from '../../../../functions/src/consumeQuota';
import { cleanUpSocialData } from '../../../../functions/src/social/cleanUpSocialData';
import { blockUser, removeFriend } from '../../../../functions/src/social/friends/endFriendship';
import { reportUser } from '../../../../functions/src/social/moderation/reportUser';
import { setSuspended } from '../../../../functions/src/social/moderation/suspension';
import { setLike } from '../../../../functions/src/social/snaps/likes';
import {
  editSharedSnap,
  withdrawSnap,
} from '../../../../functions/src/social/snaps/snapVisibility';
import { createTestStorefront } from '../../storefronts/createTestStorefront';
import { createJobId, CUTOUT_INPUT } from '../aiFixtures';
import { runJob } from '../aiJobs';
import { createFriendship, shareSnap, SNAP_DESCRIPTION } from '../socialFixtures';
import { createTestAccount } from '../testContext';
import type { Documents } from './listViolations';

export interface Operation {
  runOperation: () => Promise<unknown>;
  /** Holds after the recovery if `runOperation` resolved, whatever else ran. */
  isApplied?: (documents: Documents) => boolean;
}

/** Two friends who like each other's snap. Mia has bought a pack and has an undecided cut-out. */
export async function createFaultScenario() {
  const storefront = createTestStorefront();
  const { context } = storefront;
  const { firestore, auth, clock } = context;
  const [mia, zuri] = ['mia', 'zuri'];
  const likeSnap = (uid: string, ownerId: string, snapId: string) =>
    setLike(context, uid, { ownerId, snapId, isLiked: true });

  await createTestAccount(context, {}, mia);
  await createTestAccount(context, {}, zuri);
  await createFriendship(context, mia, zuri);
  await shareSnap(context, mia, 'liked');
  await shareSnap(context, mia, 'unliked');
  await shareSnap(context, zuri, 'liked');
  await likeSnap(mia, zuri, 'liked');
  await likeSnap(zuri, mia, 'liked');
  const grantedReceipt = await storefront.buyProduct(mia, 'tokens_100');
  const packReceipt = await storefront.createPurchase(mia, 'tokens_300');
  const planReceipt = await storefront.createPurchase(mia, 'pro_monthly');
  clock.advanceTime(DAY_MS);
  const [cutoutId, pictureId] = [createJobId(mia), createJobId(mia)];
  await runJob(context, cutoutId, CUTOUT_INPUT);
  const { inviteCode } = await readAccount(context, zuri);

  const hasDocument = (path: string) => (documents: Documents) => documents.has(path);
  const lacksDocument = (path: string) => (documents: Documents) => !documents.has(path);
  const hasLedgerEntry = (reason: string, delta: number) => (documents: Documents) =>
    [...documents.values()].some((entry) => entry.reason === reason && entry.delta === delta);
  const deletionDependencies = {
    getIdentityHashKey: () => 'key',
    revokeAppleTokens: async () => {},
  };

  const operations: Record<string, Operation> = {
    createAccount: {
      runOperation: () => createAccount(context, 'noor', 'noor'),
      isApplied: hasDocument('users/noor'),
    },
    startTrial: {
      runOperation: () => startTrial(context, mia),
      isApplied: hasLedgerEntry('trialGrant', 100),
    },
    redeemInvite: {
      runOperation: () => redeemInvite(context, mia, inviteCode),
      isApplied: hasLedgerEntry('invite', 30),
    },
    buyPack: {
      runOperation: () => storefront.verifyReceipt(mia, packReceipt),
      isApplied: hasLedgerEntry('pack', 300),
    },
    buyPlan: {
      runOperation: () => storefront.verifyReceipt(mia, planReceipt),
      isApplied: hasLedgerEntry('planGrant', 300),
    },
    refundPack: {
      async runOperation() {
        await storefront.updatePurchase(grantedReceipt, { status: 'revoked' });
        await storefront.checkRefunds();
      },
      isApplied: (documents) => [...documents.values()].some((grant) => grant.revokedAt),
    },
    generatePicture: { runOperation: () => runJob(context, pictureId) },
    resumePicture: { runOperation: () => resumeAiJob(context, pictureId) },
    keepCutouts: {
      runOperation: () =>
        settleCutoutJob(context, cutoutId, [{ candidateIndexes: [0] }, { candidateIndexes: [1] }]),
    },
    discardCutouts: { runOperation: () => settleCutoutJob(context, cutoutId, []) },
    shareSnap: {
      runOperation: () => shareSnap(context, mia, 'new'),
      isApplied: hasDocument('users/mia/snaps/new'),
    },
    withdrawSnap: {
      runOperation: () => withdrawSnap(context, mia, 'liked'),
      isApplied: lacksDocument('users/mia/snaps/liked'),
    },
    editSnap: {
      runOperation: () =>
        editSharedSnap(context, mia, 'liked', {
          ...SNAP_DESCRIPTION,
          isBackdated: true,
          date: '2027-01-05',
        }),
    },
    reportSnap: {
      runOperation: () =>
        reportUser(context, { reporterId: zuri, reportedId: mia, snapId: 'liked', reason: 'spam' }),
    },
    suspendAccount: {
      runOperation: () => setSuspended(context, mia, true),
      isApplied: (documents) => documents.get('users/mia')?.isSuspended === true,
    },
    likeSnap: { runOperation: () => likeSnap(zuri, mia, 'unliked') },
    removeFriend: {
      runOperation: () => removeFriend(context, zuri, mia),
      isApplied: lacksDocument('friendships/mia_zuri'),
    },
    blockUser: {
      runOperation: () => blockUser(context, mia, zuri),
      isApplied: lacksDocument('friendships/mia_zuri'),
    },
    deleteAccount: {
      runOperation: () =>
        deleteAccount(context, deletionDependencies, {
          uid: zuri,
          requestId: 'request',
          signedInAt: clock.getNowMs(),
        }),
      isApplied: lacksDocument('users/zuri'),
    },
  };

  async function readDocuments(): Promise<Documents> {
    // The emulator answers a collection group without an ID with every document.
    const { docs } = await firestore.collectionGroup('').get();
    return new Map(docs.map((document) => [document.ref.path, document.data()]));
  }
  const initialDocuments = await readDocuments();
  const initialTimeMs = clock.getNowMs();
  await auth.createUser({ uid: zuri });

  return {
    firestore,
    operations,
    /** Runs the schedules, and resolves to every document. It then restores the initial state. */
    async recoverAndReset(): Promise<Documents> {
      clock.advanceTime(DAY_MS);
      await storefront.checkRefunds();
      await refundOverdueAiJobs(context);
      clock.advanceTime(AI_FUNCTION_TIMEOUT_MS);
      await resumeAccountDeletions(context);
      await Promise.all([cleanUpAiJobs(context), cleanUpSocialData(context)]);
      const documents = await readDocuments();

      const batch = firestore.batch();
      for (const path of documents.keys()) {
        if (!initialDocuments.has(path)) batch.delete(firestore.doc(path));
      }
      for (const [path, data] of initialDocuments) batch.set(firestore.doc(path), data);
      await batch.commit();
      if (!documents.has('users/zuri')) await auth.createUser({ uid: zuri });
      clock.advanceTime(initialTimeMs - clock.getNowMs());
      return documents;
    },
  };
}
