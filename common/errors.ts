import { z } from 'zod';

/** Every expected failure. `constants/errorMessages.ts` maps each code to user text. */
export const errorCodeSchema = z.enum([
  // General
  'unknown',
  'offline',
  'serverUnreachable',
  'invalidRequest',
  'unauthenticated',
  'rateLimited',
  'notFound',
  // Accounts
  'invalidCredentials',
  'invalidEmail',
  'emailInUse',
  'weakPassword',
  'signInRefused',
  'recentSignInRequired',
  'accountNotFound',
  'invalidHandle',
  'handleTaken',
  // Tokens, plans and invitations
  'insufficientTokens',
  'planRequired',
  'trialAlreadyUsed',
  'storeUnavailable',
  'purchaseRefused',
  'invalidReceipt',
  'receiptOwnedByOtherAccount',
  'unknownInviteCode',
  'inviteAlreadyRedeemed',
  'ownInviteCode',
  'mutualInvite',
  // AI jobs
  'consentRequired',
  'tooManyRunningJobs',
  'tooManyRefundedDetections',
  'tooManyRefundedPictures',
  'unsupportedImage',
  'imageTooLarge',
  'noClothingFound',
  'noFaceFound',
  'noPersonFound',
  'moderationRefused',
  'aiFailed',
  'aiTimeout',
  'jobNotReceived',
  'selectionExpired',
  'resultExpired',
  'purchaseRefunded',
  // Friends and shared snaps
  'unknownHandle',
  'ownHandle',
  'duplicateFriendRequest',
  'alreadyFriends',
  'userBlocked',
  'notFriends',
  'ownSnap',
  'accountSuspended',
  'foreignQrCode',
  'unsupportedMedia',
  'mediaTooLarge',
  'uploadLimitReached',
  'staleRevision',
  // Device
  'galleryPermissionDenied',
  'cameraFailed',
  'diskFull',
  'storageFailed',
  'sharingUnavailable',
  // Backups
  'backupTruncated',
  'backupForeign',
  'backupEncrypted',
  'backupNewerFormat',
  'backupUnsafePath',
  'backupTooLarge',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. `message` is technical text for logs; users see the text of `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
