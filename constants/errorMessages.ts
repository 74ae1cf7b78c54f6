import { getErrorCode, type ErrorCode } from '../common/errors';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  unknown: 'Something went wrong. Please try again.',
  offline: 'You’re offline. Reconnect and try again.',
  serverUnreachable: 'We can’t reach Pixdrobe. Check your connection and try again.',
  invalidRequest: 'That didn’t go through. Update the app and try again.',
  unauthenticated: 'Please sign in again.',
  rateLimited: 'That’s a lot of tries. Wait a little, then try again.',
  notFound: 'That isn’t available any more.',

  invalidCredentials: 'That email and password don’t match. Try again.',
  invalidEmail: 'That doesn’t look like an email address.',
  emailInUse: 'That email already has an account. Sign in instead.',
  weakPassword: 'Choose a longer, less common password.',
  signInRefused: 'We couldn’t sign you in. Try again, or use another way.',
  recentSignInRequired: 'Please confirm it’s you first.',
  accountNotFound: 'This account no longer exists.',
  invalidHandle: 'An ID has 3–20 characters: a–z, 0–9 and _.',
  handleTaken: 'That ID is taken. Try another.',

  insufficientTokens: 'You don’t have enough tokens.',
  planRequired: 'You need a plan to make your avatar.',
  trialAlreadyUsed: 'You’ve already had your free week.',
  storeUnavailable: 'The store isn’t available right now.',
  purchaseRefused: 'The store declined the payment. You weren’t charged.',
  invalidReceipt: 'The store couldn’t confirm that purchase.',
  receiptOwnedByOtherAccount: 'That purchase belongs to another Pixdrobe account.',
  unknownInviteCode: 'We don’t know that code. Check it and try again.',
  inviteAlreadyRedeemed: 'You’ve already used an invite code.',
  ownInviteCode: 'That’s your own code. Share it with a friend instead.',
  mutualInvite: 'You invited this friend, so their code won’t work for you.',

  consentRequired: 'AI features are off until you agree to them.',
  tooManyRunningJobs: 'Three pictures are already being made. Try again when one is ready.',
  tooManyRefundedDetections: 'That’s 50 photos today with nothing kept. Try again tomorrow.',
  tooManyRefundedPictures: 'That’s 50 pictures today that we couldn’t make. Try again tomorrow.',
  unsupportedImage: 'We can’t open that photo. It may be damaged, or not a picture.',
  imageTooLarge: 'That photo is too big. The limit is 8 MB and 16 megapixels.',
  noClothingFound: 'Try a plain background, with the whole piece in view.',
  noFaceFound: 'Look straight at the camera, in good light, with your face in the middle.',
  noPersonFound:
    'Use a photo of you wearing the outfit, from head to knees or more. A mirror is fine.',
  moderationRefused: 'The AI service wouldn’t accept this photo. Try a different one.',
  aiFailed: 'We couldn’t make your picture this time.',
  aiTimeout: 'It took longer than 90 seconds, so we stopped.',
  jobNotReceived: 'The connection dropped before it reached us.',
  selectionExpired: 'These pieces waited more than a day, so we let them go.',
  resultExpired: 'This waited more than 90 days for your phone, so we let it go.',
  purchaseRefunded: 'The store refunded the tokens that paid for this.',

  unknownHandle: 'No user with that ID',
  ownHandle: 'That’s your own ID.',
  duplicateFriendRequest: 'You’ve already sent them a request.',
  alreadyFriends: 'You’re already friends.',
  userBlocked: 'You’ve blocked this person. Unblock them in Settings first.',
  notFriends: 'You’re not friends any more.',
  accountSuspended:
    'Sharing and friend requests are suspended for your account. Your closet and diary still work.',
  ownSnap: 'You can’t like your own snap.',
  foreignQrCode: 'That isn’t a Pixdrobe friend code.',
  unsupportedMedia: 'Only photos and videos can be shared.',
  mediaTooLarge: 'That snap is too big to share. The limit is 12 MB.',
  uploadLimitReached: 'That’s all you can share in a day: 200 snaps or 250 MB. Try again tomorrow.',
  staleRevision: 'This snap changed while it was being shared. Try again.',

  galleryPermissionDenied: 'Allow Pixdrobe to add photos in your phone’s Settings.',
  cameraFailed: 'The camera didn’t respond. Try again.',
  diskFull: 'Your phone is out of space. Free some up and try again.',
  storageFailed: 'We couldn’t use this phone’s storage. Try again.',
  sharingUnavailable: 'Sharing isn’t available on this phone.',

  backupTruncated: 'That backup is incomplete or damaged. Copy it again and retry.',
  backupForeign: 'That file isn’t a Pixdrobe backup.',
  backupEncrypted:
    'That ZIP has a password or a compression we can’t open. Zip it again without one.',
  backupNewerFormat: 'That backup is from a newer Pixdrobe. Update the app first.',
  backupUnsafePath: 'That backup has a file outside its own folder, so we didn’t open it.',
  backupTooLarge: 'That file is too big. One part of a backup is 4 GB at most.',
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
