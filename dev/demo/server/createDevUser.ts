import { DEFAULT_AVATAR_TRAITS } from '../../../common/sprite/defaultAvatar';
import { getProfileReference } from '../../../functions/src/accounts/accountDocuments';
import { createAccount } from '../../../functions/src/accounts/createAccount';
import type { ServerContext } from '../../../functions/src/ServerContext';
import { updateDevAccount } from '../../functions/updateDevAccount';
import type { DevUser } from '../demoAccounts';

/** Creates `user` in the emulators as one who has finished onboarding. An existing uid is kept as it is. */
export async function createDevUser(context: ServerContext, user: DevUser): Promise<void> {
  const { uid, email, password, handle, displayName } = user;
  const { users: existingUsers } = await context.auth.getUsers([{ uid }]);
  if (existingUsers.length > 0) return;

  await createAccount(context, uid, handle);
  await updateDevAccount(context, uid, user.accountState);
  await getProfileReference(context.firestore, uid).update({
    displayName,
    portrait: user.hasDemoData ? DEFAULT_AVATAR_TRAITS : null,
  });
  // The Auth user comes last because its existence marks the user as complete.
  await context.auth.createUser({ uid, email, password });
}
