import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getAccountReference } from '../../functions/src/accounts/accountDocuments';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { DRESS_UP_INPUT } from '../support/server/aiFixtures';
import { createDeployedFunctions } from '../support/server/deployedFunctions';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const context = createTestContext();

async function createConsentingUser(aiConsentRecipient: string | null) {
  const uid = await createTestAccount(context, { permanentTokens: 10 });
  await getAccountReference(context.firestore, uid).update({ aiConsentRecipient });
  return uid;
}

function startJob(uid: string, recipientName: string | null) {
  const request = { jobId: randomUUID(), input: DRESS_UP_INPUT };
  return createDeployedFunctions(context, recipientName).callFunction('startAiJob', uid, request);
}

it.each(['Acme AI', null])('reports the recipient %s', async (recipientName) => {
  const { callFunction } = createDeployedFunctions(context, recipientName);

  expect(await callFunction('getAiRecipient', 'mia', {})).toEqual({ recipientName });
});

it.each(['Acme AI', null])(
  'accepts a consent to Acme AI when the recipient is %s',
  async (name) => {
    const uid = await createConsentingUser('Acme AI');

    expect(await startJob(uid, name)).toMatchObject({ status: 'done' });
  },
);

it.each(['Other AI', null])('withdraws a consent to %s for a new recipient', async (name) => {
  const uid = await createConsentingUser(name);

  await expect(startJob(uid, 'Acme AI')).rejects.toThrow('consentRequired');

  expect(await readAccount(context, uid)).toMatchObject({
    aiConsentVersion: null,
    permanentTokens: 10,
  });
});
