import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { AppError, errorCodeSchema, type ErrorCode } from '../../common/errors';
import { runWithDeadline } from './runWithDeadline';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode | undefined> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'signInRefused',
  'auth/user-mismatch': 'signInRefused',
  'auth/operation-not-allowed': 'signInRefused',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/user-token-expired': 'unauthenticated',
  'auth/network-request-failed': 'serverUnreachable',
  'functions/unauthenticated': 'unauthenticated',
  // The SDK reports a network failure as 'internal'.
  'functions/internal': 'serverUnreachable',
  'functions/unavailable': 'serverUnreachable',
  'functions/deadline-exceeded': 'serverUnreachable',
  'permission-denied': 'notFound',
  unavailable: 'serverUnreachable',
};

const callableErrorSchema = z.object({ details: z.object({ errorCode: errorCodeSchema }) });

export function convertFirebaseError(error: unknown): AppError {
  if (!(error instanceof FirebaseError)) {
    return new AppError('unknown', 'Firebase call failed without a code', { cause: error });
  }
  const serverErrorCode = callableErrorSchema.safeParse(error).data?.details.errorCode;
  const errorCode = serverErrorCode ?? ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return new AppError(errorCode, `Firebase call failed with code ${error.code}`, { cause: error });
}

/** Resolves like `operation`. Rejects with an `AppError` for its error, or after `timeoutMs`. */
export function awaitFirebase<Result>(
  operation: Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  const throwConverted = (error: unknown): never => {
    throw convertFirebaseError(error);
  };
  return runWithDeadline(() => operation.catch(throwConverted), timeoutMs);
}
