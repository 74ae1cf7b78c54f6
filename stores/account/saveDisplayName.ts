import { getProfilePath } from '../../common/firestorePaths';
import type { UserSession } from '../UserSession';

export function saveDisplayName(session: UserSession, displayName: string): Promise<void> {
  return session.services.database.updateDocument(getProfilePath(session.user.uid), {
    displayName,
  });
}
