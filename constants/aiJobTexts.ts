import type { AiJobKind } from '../common/aiJobs';
import type { ErrorCode } from '../common/errors';

interface AiJobTexts {
  progressTitle: string;
  /** Sending, working and finished. */
  steps: readonly [string, string, string];
  readyMessage: string;
  failedMessage: string;
}

export const AI_JOB_TEXTS: Record<AiJobKind, AiJobTexts> = {
  cutout: {
    progressTitle: 'Finding your clothes',
    steps: ['Sending your photo', 'Cutting out each piece', 'Ready for you to pick'],
    readyMessage: 'Your pieces are ready to pick.',
    failedMessage: 'We couldn’t cut out your photo.',
  },
  avatar: {
    progressTitle: 'Drawing pixel you',
    steps: ['Sending your photo', 'Matching your hair and skin', 'Ready to meet you'],
    readyMessage: 'Your new avatar is waiting.',
    failedMessage: 'We couldn’t make your avatar.',
  },
  dressUp: {
    progressTitle: 'Getting you dressed',
    steps: ['Sending your outfit', 'Drawing each piece', 'Ready to see'],
    readyMessage: 'You have an unsaved outfit.',
    failedMessage: 'We couldn’t draw your outfit.',
  },
  film: {
    progressTitle: 'Developing your film',
    steps: ['Sending your photo', 'Turning the scene into pixels', 'Ready to see'],
    readyMessage: 'You have an unsaved film.',
    failedMessage: 'We couldn’t develop your film.',
  },
};

/** The failures that the same photo would repeat, with their titles. */
export const PHOTO_FAILURE_TITLES: Partial<Record<ErrorCode, string>> = {
  noClothingFound: 'No clothing found',
  noFaceFound: 'No face found',
  noPersonFound: 'Nobody in this photo',
  moderationRefused: 'That photo wasn’t accepted',
  unsupportedImage: 'That photo won’t open',
  imageTooLarge: 'That photo is too big',
};

export function describeInterruption(interruptionCode: ErrorCode): string {
  switch (interruptionCode) {
    case 'diskFull':
      return 'Your phone is out of space. Your picture is safe: free some up and it will arrive.';
    case 'storageFailed':
      return 'We can’t use this phone’s storage right now. Your picture is safe, and we’ll keep trying.';
    case 'offline':
      return 'You’re offline. We’ll carry on when you reconnect, and you can leave this screen.';
    default:
      return 'We can’t reach Pixdrobe. We’ll keep trying, and you can leave this screen.';
  }
}
