import type { Functions } from 'firebase/functions';
import { checkHandleCallable } from '../../common/callables/accounts';
import { createFirebaseFunctionCaller } from './createFirebaseFunctionCaller';

jest.mock('firebase/app', () => ({ FirebaseError: class extends Error {} }));
jest.mock('firebase/functions', () => ({
  httpsCallable: () => async () => ({ data: { isAvailable: 'yes' } }),
}));

it('rejects a malformed response with an AppError that names the function', async () => {
  const caller = createFirebaseFunctionCaller({} as Functions);

  await expect(caller.callFunction(checkHandleCallable, { handle: 'mia' })).rejects.toMatchObject({
    code: 'unknown',
    message: expect.stringContaining('checkHandle'),
  });
});
