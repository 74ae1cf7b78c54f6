import { z } from 'zod';
import { AppError } from '../../common/errors';
import type { RefreshTokenService } from '../RefreshTokenService';
import type { FirebaseClients } from './FirebaseClients';
import { runWithDeadline } from './runWithDeadline';

const REFUSAL_STATUS = 400;
const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

/** Calls the REST API, because the SDK gives a deleted user and a revoked token one error code. */
export function createFirebaseRefreshTokenService({
  auth,
  secureTokenApi,
}: Pick<FirebaseClients, 'auth' | 'secureTokenApi'>): RefreshTokenService {
  const exchangeToken = (refreshToken: string, signal: AbortSignal): Promise<Response> =>
    fetch(`${secureTokenApi.baseUrl}/v1/token?key=${auth.config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
      signal,
    }).catch((error: unknown) => {
      throw new AppError('serverUnreachable', 'The token exchange failed', { cause: error });
    });

  return {
    getCurrentToken: () => auth.currentUser?.refreshToken ?? null,
    isUserDeleted: (refreshToken) =>
      runWithDeadline(async ({ signal }) => {
        const response = await exchangeToken(refreshToken, signal);
        if (response.ok) return false;
        if (response.status !== REFUSAL_STATUS) {
          throw new AppError('serverUnreachable', `response.status is ${response.status}`);
        }
        const { error } = refusalSchema.parse(await response.json());
        return error.message === secureTokenApi.deletedUserMessage;
      }),
  };
}
