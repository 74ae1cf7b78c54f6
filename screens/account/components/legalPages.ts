import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import type { IconName } from '../../../components/Icon';
import type { LegalPageName } from '../../../types/routes/account';

interface LegalPage {
  title: string;
  summary: string;
  sections: { icon: IconName; title: string; paragraphs: string[] }[];
}

// Keep in agreement with AiConsentSheet, docs/ai-backends.md and docs/account-data.md.
const PRIVACY_PAGE: LegalPage = {
  title: 'Privacy Policy',
  summary: 'Your closet lives on your phone. Here is what is stored, what is sent, and where.',
  sections: [
    {
      icon: 'phone-portrait-outline',
      title: 'On your phone',
      paragraphs: [
        'Your items, outfits, avatar, face photo, height, weight, body type, stickers and snaps. Your phone’s own backup may include them.',
        'A backup that you export holds all of this and has no password. It goes only where you send it.',
      ],
    },
    {
      icon: 'cloud-outline',
      title: 'On our server',
      paragraphs: [
        'Your email and sign-in, ID, display name, your avatar’s face and hair, your AI consent, plan, purchases, invitations and token history, and when you used AI.',
        'Your friends, blocks, likes and reports, and the snaps that you set to Friends. Making a snap private deletes our copy and its likes.',
        'The server runs on Google’s Firebase, which also logs the internet address of each request.',
      ],
    },
    {
      icon: 'sparkles-outline',
      title: 'When you use AI',
      paragraphs: [
        'Nothing is sent until you agree, and you can change your mind in Settings.',
        'The photos you choose go to our server. If an outside AI service reads them, we name it when we ask for your consent, ask again when it changes, and send it neither your name nor your ID. Your avatar, your items’ looks, and your height, weight and body type go to our server only.',
        'We never keep your original photos or body data. We keep a result only until your phone has it.',
      ],
    },
    {
      icon: 'people-outline',
      title: 'What other people see',
      paragraphs: [
        'Friends see your name, ID, your avatar’s face, the snaps you share and how many likes they have. When you like a snap, its owner sees that it was you. Someone you send a request to sees your name, ID and avatar’s face.',
        'If a snap is reported, our team may look at it.',
      ],
    },
    {
      icon: 'card-outline',
      title: 'Payments',
      paragraphs: ['Apple or Google takes the payment. We get a receipt, never your card details.'],
    },
    {
      icon: 'bug-outline',
      title: 'Crash reports',
      paragraphs: [
        'When the app hits an error, Sentry receives the kind of error, where in our code it happened, the app’s version and whether it runs on iOS or Android. Sentry also sees the internet address that it comes from. A report holds no photos, file names, body data or account details. We show no ads and don’t sell your data.',
      ],
    },
    {
      icon: 'trash-outline',
      title: 'Taking it or deleting it',
      paragraphs: [
        'In Settings you can export everything, or delete your account with all its data.',
        'After that we keep only a one-way code made from your email and sign-in, so that the free week and the invite reward can’t be claimed twice. Receipts stay marked as used, with no link to you. The server’s logs expire on their own.',
      ],
    },
  ],
};

const TERMS_PAGE: LegalPage = {
  title: 'Terms',
  summary: 'Using Pixdrobe means that you accept these terms.',
  sections: [
    {
      icon: 'person-outline',
      title: 'Your account',
      paragraphs: [
        'You must be at least 13, or older where your country’s law requires it. Keep your sign-in to yourself.',
      ],
    },
    {
      icon: 'images-outline',
      title: 'Your pictures',
      paragraphs: [
        'Your photos, and the pictures made from them, are yours. You let us process them to make what you ask for, and show shared snaps to your friends. Use only photos that you have the right to use.',
        'Your closet is stored on your phone, and we can’t bring it back if the phone is lost. Export a backup now and then.',
      ],
    },
    {
      icon: 'heart-outline',
      title: 'Be kind',
      paragraphs: [
        'We don’t tolerate sexual, hateful, violent, harassing or illegal content, or abusive behaviour. You can report and block anyone. We may remove content and close accounts that break these rules.',
      ],
    },
    {
      icon: 'sparkles-outline',
      title: 'Tokens',
      paragraphs: [
        `Each AI picture costs ${TOKENS_PER_IMAGE} tokens, and you get them back if it fails. AI can get details wrong.`,
        'Plan tokens expire at the end of each plan period. Tokens from packs and invitations never expire. Tokens have no cash value, can’t be transferred, and are lost when you delete your account.',
      ],
    },
    {
      icon: 'card-outline',
      title: 'Plans',
      paragraphs: [
        'A paid plan renews every month, at the price the store shows, until you cancel it in the App Store or Google Play. Deleting the app or your account doesn’t cancel it. The store handles refunds.',
      ],
    },
    {
      icon: 'document-text-outline',
      title: 'Changes and your rights',
      paragraphs: [
        'Pixdrobe may change, and may sometimes be unavailable. This page always shows the current terms. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};

export const LEGAL_PAGES: Record<LegalPageName, LegalPage> = {
  privacy: PRIVACY_PAGE,
  terms: TERMS_PAGE,
};
