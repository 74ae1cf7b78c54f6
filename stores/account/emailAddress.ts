import type { Services } from '../../services/Services';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import type { UserSession } from '../UserSession';

/** Creates the user and sends the verification link, whose failure blocks nothing. */
export async function signUp(services: Services, email: string, password: string): Promise<void> {
  await services.auth.signUp(email, password);
  services.emailAddress.sendVerification().catch(services.reportError);
}

export async function requestEmailChange(
  { services }: UserSession,
  newEmail: string,
  password: string,
): Promise<void> {
  await services.auth.reauthenticate({ password });
  await services.emailAddress.requestChange(newEmail);
}

function getNoticeKey({ user }: UserSession): string {
  return `${getUserKeyPrefix(user.uid)}cache/passwordRemovalNotice`;
}

/**
 * Firebase removes the password of an unverified address when Apple or Google signs in with it.
 * For a user who signed up with a password, resolves to true if that happened and is still unexplained.
 */
export async function checkPasswordRemoval(session: UserSession): Promise<boolean> {
  const { auth, deviceSignIn, emailAddress, keyValueStore } = session.services;
  if (!(await auth.hasProvider(deviceSignIn.provider))) return false;
  const [dismissal] = await keyValueStore.readValues([getNoticeKey(session)]);
  return !dismissal && !(await emailAddress.fetchStatus()).hasPassword;
}

export function dismissPasswordRemoval(session: UserSession): Promise<void> {
  return session.services.keyValueStore.writeValue(getNoticeKey(session), 'true');
}
