import type { AiJobKind } from '../common/aiJobs';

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
