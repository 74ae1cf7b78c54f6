/** The collection through which the fake sender reaches the fake `Push`. The rules do not open it. */
export function getPushInboxPath(uid: string): string {
  return `devPushInboxes/${uid}/messages`;
}
