import { createFirebaseRefreshTokenService } from './createFirebaseRefreshTokenService';

function checkWithReply(status: number, message: string) {
  const response = { ok: false, status, json: async () => ({ error: { message } }) };
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response as Response);
  return createFirebaseRefreshTokenService({
    auth: { config: { apiKey: 'key' } } as any,
    secureTokenApi: { baseUrl: 'https://token.test', deletedUserMessage: 'USER_NOT_FOUND' },
  }).isUserDeleted('token');
}

it.each([
  ['USER_NOT_FOUND', true],
  ['TOKEN_EXPIRED', false],
  ['USER_DISABLED', false],
])('reads the refusal %s as isUserDeleted %s', async (message, isDeleted) => {
  expect(await checkWithReply(400, message)).toBe(isDeleted);
});

it('gives no answer during an outage', async () => {
  await expect(checkWithReply(503, 'UNAVAILABLE')).rejects.toMatchObject({
    code: 'serverUnreachable',
  });
});
