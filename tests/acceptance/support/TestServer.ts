import { randomBytes } from 'node:crypto';
import { AI_CONSENT_VERSION, type Account } from '../../../common/account';
import { getTotalTokens } from '../../../common/tokens';
import { DEV_PASSWORD, type DevUser } from '../../../dev/demo/demoAccounts';
import { createDevUser } from '../../../dev/demo/server/createDevUser';
import { createEmulatorContext } from '../../../dev/functions/createEmulatorContext';
import type { DevAccountUpdate } from '../../../dev/functions/devCallables';
import { updateDevAccount } from '../../../dev/functions/updateDevAccount';
import { readAccount } from '../../../functions/src/accounts/lockAccount';

export interface UserOptions extends DevAccountUpdate {
  /** Unique by default. The emulators' data is shared by every test of a run. */
  handle?: string;
  displayName?: string;
  /** Seeds the demo items, avatar and outfits on each device that signs in. */
  hasDemoData?: boolean;
}

export function createUniqueSuffix(): string {
  return randomBytes(3).toString('hex');
}

/** Prepares and inspects the emulators' data with the Admin SDK. */
export class TestServer {
  /** For calling the server's domain functions directly. */
  readonly context = createEmulatorContext();

  /**
   * Creates an onboarded user. By default: Pro, 100 plan tokens, consent given, the succeeding AI
   * fake and an empty closet. `planTier: 'none'` defaults to 0 tokens and an unused trial.
   */
  async createUser(options: UserOptions = {}): Promise<DevUser> {
    const suffix = createUniqueSuffix();
    const {
      handle = `mia_${suffix}`,
      displayName = 'Mia',
      hasDemoData = false,
      ...state
    } = options;
    const hasPlan = state.planTier !== 'none';
    const user: DevUser = {
      uid: `user-${suffix}`,
      email: `mia.${suffix}@pixdrobe.test`,
      password: DEV_PASSWORD,
      handle,
      displayName,
      hasDemoData,
      accountState: {
        aiMode: 'succeed',
        planTier: 'pro',
        planTokens: hasPlan ? 100 : 0,
        trialUsed: hasPlan,
        aiConsentVersion: AI_CONSENT_VERSION,
        ...state,
      },
    };
    await createDevUser(this.context, user);
    return user;
  }

  updateAccount(uid: string, update: DevAccountUpdate): Promise<void> {
    return updateDevAccount(this.context, uid, update);
  }

  readAccount(uid: string): Promise<Account> {
    return readAccount(this.context, uid);
  }

  /** The sum of plan and permanent tokens. */
  async readBalance(uid: string): Promise<number> {
    return getTotalTokens(await this.readAccount(uid));
  }

  /** The uid of a user who signed up through the screens. */
  async findUid(email: string): Promise<string> {
    return (await this.context.auth.getUserByEmail(email)).uid;
  }
}
