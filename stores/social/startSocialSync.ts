import type { UserSession } from '../UserSession';
import { startPortraitSync } from './startPortraitSync';
import { startSnapMirror } from './startSnapMirror';
import { startVisibilityQueue } from './startVisibilityQueue';

function startTasks(session: UserSession): void {
  startVisibilityQueue(session);
  startSnapMirror(session);
  startPortraitSync(session);
}

/** Starts the background work of `session`. Further calls do nothing. */
export function startSocialSync(session: UserSession): void {
  session.getStore(startTasks);
}
