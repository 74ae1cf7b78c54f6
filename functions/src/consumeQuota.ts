import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { AppError, type ErrorCode } from '../../common/errors';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** A window starts with its first request. */
export interface RateLimit {
  maxRequestCount: number;
  maxByteCount?: number;
  windowMs: number;
  /** The code of a refusal. The default is 'rateLimited'. */
  errorCode?: ErrorCode;
}

export interface QuotaUsage {
  windowEndsAt: number;
  requestCount: number;
  byteCount?: number;
}

interface QuotaRequest {
  reference: DocumentReference<QuotaUsage>;
  limit: RateLimit;
  nowMs: number;
  byteCount?: number;
}

/** Adds one request to the usage at `reference`, or rejects if that would exceed `limit`. */
export async function consumeQuota(
  transaction: Transaction,
  { reference, limit, nowMs, byteCount = 0 }: QuotaRequest,
): Promise<void> {
  const { maxRequestCount, maxByteCount = Infinity, windowMs, errorCode = 'rateLimited' } = limit;
  const storedUsage = (await transaction.get(reference)).data();
  const previousUsage = storedUsage && storedUsage.windowEndsAt > nowMs ? storedUsage : undefined;
  const usage = {
    windowEndsAt: previousUsage?.windowEndsAt ?? nowMs + windowMs,
    requestCount: (previousUsage?.requestCount ?? 0) + 1,
    byteCount: (previousUsage?.byteCount ?? 0) + byteCount,
  };
  if (usage.requestCount > maxRequestCount || usage.byteCount > maxByteCount) {
    throw new AppError(errorCode, `usage ${JSON.stringify(usage)} exceeds ${reference.id}`);
  }
  transaction.set(reference, usage);
}
