import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
  exportAccountDataCallable,
} from '../../common/callables/accountData';
import { claimHandleCallable, startTrialCallable } from '../../common/callables/accounts';
import { redeemInviteCallable } from '../../common/callables/billing';
import { sendFriendRequestCallable } from '../../common/callables/friends';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import { DEV_PROJECT_ID, getEmulatorPorts } from '../../dev/ports';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { createCallableClient } from '../support/server/callableClient';
import { createTestAccount, createUniqueId } from '../support/server/testContext';

const context = createEmulatorContext();
const { functions: functionsPort } = getEmulatorPorts(Number(process.env.PIXDROBE_PORT));
const RELAY_URL = `http://127.0.0.1:${functionsPort}/${DEV_PROJECT_ID}/us-central1/relaySignIn`;

async function createAccountClient(email?: string) {
  const client = createCallableClient();
  const { uid } = await client.signUp();
  const user = email
    ? await context.auth.updateUser(uid, { email })
    : await context.auth.getUser(uid);
  await client.callFunction(claimHandleCallable, { handle: createUniqueId() });
  return { ...client, user };
}

async function createOtherAccount() {
  return readAccount(context, await createTestAccount(context));
}

it('refuses the ID token of a deleted account', async () => {
  const { callFunction } = await createAccountClient();
  const { handle, inviteCode } = await createOtherAccount();
  await callFunction(deleteAccountCallable, { requestId: randomUUID() });

  const outcomes = await Promise.allSettled([
    callFunction(claimHandleCallable, { handle: createUniqueId() }),
    callFunction(startTrialCallable, {}),
    callFunction(exportAccountDataCallable, {}),
    callFunction(redeemInviteCallable, { inviteCode }),
    callFunction(sendFriendRequestCallable, { handle }),
  ]);

  const refusal = { reason: { details: { errorCode: 'accountNotFound' } } };
  expect(outcomes).toMatchObject(outcomes.map(() => refusal));
});

it('tells a signed-out app whether its deletion went through', async () => {
  const { callFunction } = await createAccountClient();
  const requestId = randomUUID();
  const signedOutClient = createCallableClient();
  const checkDeletion = () =>
    signedOutClient.callFunction(checkAccountDeletionCallable, { requestId });
  expect(await checkDeletion()).toEqual({ isDeleted: false });

  await callFunction(deleteAccountCallable, { requestId });

  expect(await checkDeletion()).toEqual({ isDeleted: true });
});

it('repeats neither the trial nor the invitation reward for the same email', async () => {
  const { inviteCode } = await createOtherAccount();
  const oldClient = await createAccountClient();
  await oldClient.callFunction(startTrialCallable, {});
  await oldClient.callFunction(redeemInviteCallable, { inviteCode });
  await oldClient.callFunction(deleteAccountCallable, { requestId: randomUUID() });

  const { callFunction } = await createAccountClient(oldClient.user.email);

  await expect(callFunction(startTrialCallable, {})).rejects.toMatchObject({
    details: { errorCode: 'trialAlreadyUsed' },
  });
  await expect(callFunction(redeemInviteCallable, { inviteCode })).rejects.toMatchObject({
    details: { errorCode: 'inviteAlreadyRedeemed' },
  });
});

it('relays Apple’s form to the app', async () => {
  const body = new URLSearchParams({ state: 's', id_token: 't' });

  const response = await fetch(RELAY_URL, {
    method: 'POST',
    body,
    headers: { 'User-Agent': 'iPhone' },
    redirect: 'manual',
  });

  expect(response.status).toBe(303);
  expect(response.headers.get('location')).toBe('pixdrobe://sign-in?state=s&id_token=t');
});

it('relays Google’s query to the app', async () => {
  const response = await fetch(`${RELAY_URL}?state=s&code=4%2F0a`, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe(
    'intent://sign-in?state=s&code=4%2F0a#Intent;scheme=pixdrobe;package=app.pixdrobe;end',
  );
});
