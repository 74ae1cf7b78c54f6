import type { z } from 'zod';
import { AppError } from '../../../common/errors';
import { logError } from '../logError';

const REQUEST_TIMEOUT_MS = 15_000;
/**
 * The statuses with which both storefronts refuse a malformed, unknown or long-expired purchase.
 */
const INVALID_PURCHASE_STATUSES = [400, 404, 410];

interface StorefrontRequest {
  url: URL;
  method?: 'GET' | 'POST';
  getBearerToken: () => Promise<string>;
}

/**
 * Resolves to the storefront's parsed reply. Rejects with 'invalidReceipt' or 'storeUnavailable'.
 */
export async function requestStorefront<Reply>(
  { url, method = 'GET', getBearerToken }: StorefrontRequest,
  replySchema: z.ZodType<Reply>,
): Promise<Reply> {
  try {
    const response = await fetch(url, {
      method,
      headers: { authorization: `Bearer ${await getBearerToken()}` },
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return replySchema.parse(JSON.parse(body || '{}'));
    // The URL's path contains a purchase token, so messages name only the host.
    const message = `${url.host} replied with status ${response.status}`;
    throw INVALID_PURCHASE_STATUSES.includes(response.status)
      ? new AppError('invalidReceipt', message)
      : new Error(message);
  } catch (error) {
    if (error instanceof AppError) throw error;
    logError(`Request to ${url.host} failed`, error);
    throw new AppError('storeUnavailable', `Request to ${url.host} failed`, { cause: error });
  }
}
