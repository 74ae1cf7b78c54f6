import type { SnapDescription } from '../../../common/social';
import { readAccount } from '../../../functions/src/accounts/lockAccount';
import type { ServerContext } from '../../../functions/src/ServerContext';
import {
  respondToFriendRequest,
  sendFriendRequest,
} from '../../../functions/src/social/friends/friendRequests';
import { getSnapState, publishSnap } from '../../../functions/src/social/snaps/snapVisibility';
import { storeUpload } from '../../../functions/src/social/uploads/uploads';
import { createVideo } from './mediaFixtures';
import { createTestAccount } from './testContext';

export const SNAP_DESCRIPTION: SnapDescription = {
  date: '2027-01-10',
  mode: 'normal',
  aspectRatio: 0.75,
  durationMs: null,
  createdAt: Date.UTC(2027, 0, 10),
};

export async function sendRequestTo(context: ServerContext, uid: string, addresseeId: string) {
  return sendFriendRequest(context, uid, (await readAccount(context, addresseeId)).handle);
}

export async function createFriendship(context: ServerContext, uid: string, otherId: string) {
  await sendRequestTo(context, uid, otherId);
  await respondToFriendRequest(context, otherId, uid, true);
}

/** Creates a friend of `uid` and returns the friend's uid. */
export async function createFriendOf(context: ServerContext, uid: string) {
  const friendId = await createTestAccount(context);
  await createFriendship(context, friendId, uid);
  return friendId;
}

/** Does everything that precedes a publish, and returns the publish request. */
export async function prepareSnap(
  context: ServerContext,
  uid: string,
  snapId = 'snap',
  bytes: Buffer = createVideo(),
) {
  const { revision } = await getSnapState(context, uid, snapId);
  const mediaKey = await storeUpload(context, uid, bytes);
  return { snapId, revision, mediaKey, description: SNAP_DESCRIPTION };
}

export async function shareSnap(...parameters: Parameters<typeof prepareSnap>) {
  const [context, uid] = parameters;
  return publishSnap(context, uid, await prepareSnap(...parameters));
}

/** `likeCount` is undefined when the snap is not shared. */
export async function readLikes({ firestore }: ServerContext, uid: string, snapId = 'snap') {
  const snap = firestore.doc(`users/${uid}/snaps/${snapId}`);
  return {
    likeCount: (await snap.get()).get('likeCount'),
    likerIds: (await snap.collection('likes').get()).docs.map(({ id }) => id),
  };
}
