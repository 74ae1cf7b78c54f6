import { getErrorCode, type ErrorCode } from '../../common/errors';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { isOutcomeUnknown, waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { redeemInvite } from './redeemInvite';

const RETRY_DELAY_MS = 30_000;

/** 'postponed' is reported once, after the first attempt without a reply. */
export type InviteOutcome = 'redeemed' | 'postponed' | ErrorCode;

function getInviteKey({ user }: UserSession): string {
  return `${getUserKeyPrefix(user.uid)}cache/signUpInviteCode`;
}

/** Keeps the optional code of the sign-up until the server has answered for it. */
export function saveSignUpInvite(session: UserSession, typedCode: string): Promise<void> {
  const { keyValueStore } = session.services;
  const key = getInviteKey(session);
  return typedCode.trim() === ''
    ? keyValueStore.deleteKeys([key])
    : keyValueStore.writeValue(key, JSON.stringify(typedCode));
}

/** Sends the saved code, if any, until the server answers or `session` ends. */
export async function redeemSignUpInvite(
  session: UserSession,
  onOutcome: (outcome: InviteOutcome) => void,
): Promise<void> {
  const { keyValueStore } = session.services;
  const [json] = await keyValueStore.readValues([getInviteKey(session)]);
  if (!json) return;
  for (let attemptIndex = 0; !session.hasEnded(); attemptIndex++) {
    const outcome = await redeemInvite(session, JSON.parse(json) as string).then(
      (): InviteOutcome => 'redeemed',
      (error: unknown) => (isOutcomeUnknown(error) ? 'postponed' : getErrorCode(error)),
    );
    if (session.hasEnded()) return;
    if (outcome !== 'postponed' || attemptIndex === 0) onOutcome(outcome);
    if (outcome !== 'postponed') return keyValueStore.deleteKeys([getInviteKey(session)]);
    await waitBeforeRetry(session, RETRY_DELAY_MS);
  }
}
