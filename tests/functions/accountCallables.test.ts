import { expect, it } from 'vitest';
import { claimHandleCallable, startTrialCallable } from '../../common/callables/accounts';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import { createCallableClient } from '../support/server/callableClient';
import { createUniqueId } from '../support/server/testContext';

const context = createEmulatorContext();

it('normalises the typed handle', async () => {
  const client = createCallableClient();
  await client.signUp();
  const handle = createUniqueId();

  const response = await client.callFunction(claimHandleCallable, {
    handle: ` @${handle.toUpperCase()} `,
  });

  expect(response).toEqual({ handle });
});

it('refuses a signed-out caller', async () => {
  const client = createCallableClient();

  await expect(client.callFunction(claimHandleCallable, { handle: 'mia' })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
    details: { errorCode: 'unauthenticated' },
  });
});

it('refuses a request that fails its schema', async () => {
  const client = createCallableClient();
  await client.signUp();

  await expect(client.callFunction(claimHandleCallable, { handle: 'a/b' })).rejects.toMatchObject({
    details: { errorCode: 'invalidRequest' },
  });
});

it('refuses the unexpired ID token of a deleted account', async () => {
  const client = createCallableClient();
  const { uid } = await client.signUp();
  await client.callFunction(claimHandleCallable, { handle: createUniqueId() });
  await context.firestore.doc(`users/${uid}`).delete();
  await context.auth.deleteUser(uid);

  const refusal = { details: { errorCode: 'accountNotFound' } };
  await expect(client.callFunction(startTrialCallable, {})).rejects.toMatchObject(refusal);
  await expect(
    client.callFunction(claimHandleCallable, { handle: createUniqueId() }),
  ).rejects.toMatchObject(refusal);
});
