import { expect, it, vi } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { createJobId } from '../support/server/aiFixtures';
import { countBlobs, runJob, startPendingJob } from '../support/server/aiJobs';
import { createDeployedFunctions } from '../support/server/deployedFunctions';
import { createFakeClock } from '../support/server/fakeClock';
import { findDocumentsContaining } from '../support/server/scanDatabase';
import { createTestAccount, createTestContext, readBalance } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

const DAY_MS = 24 * 60 * 60 * 1000;

it('reconcileBilling ends a plan that was not renewed', async () => {
  const { context, buyProduct, updatePurchase } = createTestStorefront();
  const uid = await createTestAccount(context);
  await updatePurchase(await buyProduct(uid, 'pro_monthly'), { renewalProductId: null });
  context.clock.advanceTime(40 * DAY_MS);

  await createDeployedFunctions(context).runSchedule('reconcileBilling');

  expect(await readAccount(context, uid)).toMatchObject({ planTier: 'none', planTokens: 0 });
});

it('reconcileBilling takes back a refunded pack', async () => {
  const { context, buyProduct, updatePurchase } = createTestStorefront();
  const uid = await createTestAccount(context);
  await updatePurchase(await buyProduct(uid, 'tokens_100'), { status: 'revoked' });
  context.clock.advanceTime(2 * DAY_MS);

  await createDeployedFunctions(context).runSchedule('reconcileBilling');

  expect((await readBalance(context, uid)).permanentTokens).toBe(0);
});

it('refundOverdueAiJobs refunds a job whose function has stopped', async () => {
  const context = createTestContext();
  const uid = await createTestAccount(context, { permanentTokens: 10 });
  await startPendingJob({ ...context, clock: createFakeClock() }, uid);
  context.clock.advanceTime(DAY_MS);

  await createDeployedFunctions(context).runSchedule('refundOverdueAiJobs');

  expect((await readBalance(context, uid)).permanentTokens).toBe(10);
});

it('cleanUpAiJobs deletes a result that was never confirmed', async () => {
  const context = createTestContext();
  const uid = await createTestAccount(context, { permanentTokens: 10 });
  await runJob(context, createJobId(uid));
  context.clock.advanceTime(90 * DAY_MS);

  await createDeployedFunctions(context).runSchedule('cleanUpAiJobs');

  expect(await countBlobs(context, uid)).toBe(0);
});

it('resumeAccountDeletions finishes an interrupted deletion', async () => {
  const context = createTestContext();
  const { uid } = await context.auth.createUser({});
  await createTestAccount(context, {}, uid);
  vi.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Test outage'));
  const dependencies = { getIdentityHashKey: () => 'test-key', revokeAppleTokens: vi.fn() };
  const request = { uid, requestId: 'request', signedInAt: context.clock.getNowMs() };
  await expect(deleteAccount(context, dependencies, request)).rejects.toThrow('Test outage');

  await createDeployedFunctions(context).runSchedule('resumeAccountDeletions');

  expect(await findDocumentsContaining(context.firestore, uid)).toEqual([]);
});
