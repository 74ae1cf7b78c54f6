import { AI_CONSENT_VERSION } from '../../common/account';
import type { DevAccountUpdate } from '../functions/devCallables';

export interface DevLogin {
  uid: string;
  email: string;
  password: string;
  /** Whether the device gets the demo closet for this uid before the sign-in. */
  hasDemoData: boolean;
}

export interface DevUser extends DevLogin {
  handle: string;
  displayName: string;
  accountState: DevAccountUpdate;
}

interface DemoAccount extends DevUser {
  /** The text of the dev panel's button. */
  label: string;
}

export const DEV_PASSWORD = 'pixdrobe-demo';

export const MIA_ACCOUNT: DemoAccount = {
  label: 'Mia (full closet)',
  uid: 'demo-mia',
  email: 'mia@pixdrobe.test',
  password: DEV_PASSWORD,
  hasDemoData: true,
  handle: 'mia_styles',
  displayName: 'Mia',
  accountState: {
    planTier: 'pro',
    planTokens: 240,
    permanentTokens: 60,
    aiConsentVersion: AI_CONSENT_VERSION,
    trialUsed: true,
  },
};

const NEW_ACCOUNT: DemoAccount = {
  label: 'Sam (new account)',
  uid: 'demo-sam',
  email: 'sam@pixdrobe.test',
  password: DEV_PASSWORD,
  hasDemoData: false,
  handle: 'sam_new',
  displayName: 'Sam',
  accountState: {},
};

export const DEMO_ACCOUNTS: DemoAccount[] = [MIA_ACCOUNT, NEW_ACCOUNT];
