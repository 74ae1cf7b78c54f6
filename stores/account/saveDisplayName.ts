import type { UserSession } from '../UserSession';

export function saveDisplayName(session: UserSession, displayName: string): Promise<void> {
  return session.services.database.updateDocument(`profiles/${session.user.uid}`, { displayName });
}
