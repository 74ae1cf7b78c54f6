import type { UserSession } from '../UserSession';
import { startPortraitSync } from './startPortraitSync';
import { startSnapMirror } from './startSnapMirror';
import { startVisibilityQueue } from './startVisibilityQueue';

/** Syncs the user's snaps and portrait with the server. Call it once a session. */
export function startSocialSync(session: UserSession): void {
  startVisibilityQueue(session);
  startSnapMirror(session);
  startPortraitSync(session);
}
