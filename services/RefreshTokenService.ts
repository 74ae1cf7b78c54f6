export interface RefreshTokenService {
  /** Returns the refresh token of the signed-in user, or null. */
  getCurrentToken(): string | null;
  /** Resolves to false if the user of `refreshToken` exists, even if the token was revoked. */
  isUserDeleted(refreshToken: string): Promise<boolean>;
}
