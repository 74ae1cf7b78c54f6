import { deleteExpiredDocuments } from '../deleteExpiredDocuments';
import type { ServerContext } from '../ServerContext';
import { resumeFriendshipCleanups } from './friends/friendshipCleanup';
import { deleteAbandonedUploads } from './uploads/uploads';

/** Finishes the deletions that a failed request left, and deletes what has expired. */
export async function cleanUpSocialData(context: ServerContext): Promise<void> {
  await resumeFriendshipCleanups(context);
  await deleteAbandonedUploads(context);
  await deleteExpiredDocuments(context, 'snapRevisions');
}
