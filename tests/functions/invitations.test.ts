import { expect, it } from 'vitest';
import { claimHandleCallable } from '../../common/callables/accounts';
import { redeemInviteCallable } from '../../common/callables/billing';
import { MAX_INVITE_REWARD_COUNT } from '../../common/invitations';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { getBillingAccounts } from '../../functions/src/billing/billingDocuments';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { createCallableClient } from '../support/server/callableClient';
import {
  createTestAccount,
  createTestContext,
  createUniqueId,
  readLedgerRows,
} from '../support/server/testContext';

const REWARD_ROW = ['invite', 'permanent', 30];
const context = createTestContext();

function createAccounts(count: number) {
  return Promise.all(Array.from({ length: count }, () => createTestAccount(context)));
}

async function redeemCodeOf(inviteeUid: string, inviterUid: string) {
  return redeemInvite(context, inviteeUid, (await readAccount(context, inviterUid)).inviteCode);
}

it('rewards both sides for a code in lower case with spaces', async () => {
  const devContext = createEmulatorContext();
  const inviterUid = await createTestAccount(devContext);
  const { inviteCode } = await readAccount(devContext, inviterUid);
  const client = createCallableClient();
  const { uid } = await client.signUp();
  await client.callFunction(claimHandleCallable, { handle: createUniqueId() });

  await client.callFunction(redeemInviteCallable, {
    inviteCode: ` ${[...inviteCode.toLowerCase()].join(' ')} `,
  });

  expect(await readLedgerRows(devContext, uid)).toEqual([REWARD_ROW]);
  expect(await readLedgerRows(devContext, inviterUid)).toEqual([REWARD_ROW]);
});

it('refuses a second code', async () => {
  const [uid, firstUid, secondUid] = await createAccounts(3);
  await redeemCodeOf(uid, firstUid);

  await expect(redeemCodeOf(uid, secondUid)).rejects.toMatchObject({
    code: 'inviteAlreadyRedeemed',
  });
});

it('rewards once for two parallel codes', async () => {
  const [uid, firstUid, secondUid] = await createAccounts(3);

  await Promise.allSettled([redeemCodeOf(uid, firstUid), redeemCodeOf(uid, secondUid)]);

  expect(await readLedgerRows(context, uid)).toEqual([REWARD_ROW]);
});

it("refuses the caller's own code", async () => {
  const [uid] = await createAccounts(1);

  await expect(redeemCodeOf(uid, uid)).rejects.toMatchObject({ code: 'ownInviteCode' });
});

it('refuses a mutual invitation', async () => {
  const [uid, otherUid] = await createAccounts(2);
  await redeemCodeOf(otherUid, uid);

  await expect(redeemCodeOf(uid, otherUid)).rejects.toMatchObject({ code: 'mutualInvite' });
});

it('refuses an unknown code without using up the invitation', async () => {
  const [uid] = await createAccounts(1);

  await expect(redeemInvite(context, uid, '000000')).rejects.toMatchObject({
    code: 'unknownInviteCode',
  });
  expect(await readAccount(context, uid)).toMatchObject({ hasRedeemedInvite: false });
});

it('rewards only the invitee after the inviter’s twentieth reward', async () => {
  const [inviterUid, firstUid, secondUid] = await createAccounts(3);
  await getBillingAccounts(context.firestore)
    .doc(inviterUid)
    .set({ inviteRewardCount: MAX_INVITE_REWARD_COUNT - 1 });

  await redeemCodeOf(firstUid, inviterUid);
  await redeemCodeOf(secondUid, inviterUid);

  expect(await readLedgerRows(context, inviterUid)).toEqual([REWARD_ROW]);
  expect((await readAccount(context, inviterUid)).hasReachedInviteLimit).toBe(true);
  expect(await readLedgerRows(context, secondUid)).toEqual([REWARD_ROW]);
});
