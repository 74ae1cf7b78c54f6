import { vi } from 'vitest';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { checkHandle } from '../../../functions/src/accounts/handles';
import { createTestAccount, createUniqueId, type TestContext } from './testContext';

export const REQUEST_ID = 'request';
export const HASH_KEY = 'test-key';

export async function createUser(
  context: TestContext,
  state = {},
  email = `${createUniqueId()}@example.com`,
) {
  const { uid } = await context.auth.createUser({ email });
  await checkHandle(context, uid, createUniqueId());
  return createTestAccount(context, { permanentTokens: 50, ...state }, uid);
}

export function deleteUser(
  context: TestContext,
  uid: string,
  request = {},
  revokeAppleTokens = vi.fn(),
) {
  const dependencies = { getIdentityHashKey: () => HASH_KEY, revokeAppleTokens };
  return deleteAccount(context, dependencies, {
    uid,
    requestId: REQUEST_ID,
    signedInAt: context.clock.getNowMs(),
    ...request,
  });
}
