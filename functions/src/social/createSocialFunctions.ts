import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  removeFriendCallable,
  reportUserCallable,
  respondToFriendRequestCallable,
  sendFriendRequestCallable,
  setBlockedCallable,
} from '../../../common/callables/friends';
import {
  editSharedSnapCallable,
  getSnapStateCallable,
  setLikeCallable,
  setVisibilityCallable,
  SNAP_MEDIA_FUNCTION_NAME,
} from '../../../common/callables/snaps';
import type { PushMessage } from '../../../common/social';
import { maskOffensiveWords } from '../../../common/wordFilter';
import { getProfileReference } from '../accounts/accountDocuments';
import { createCallable } from '../createCallable';
import type { FunctionMap } from '../FunctionMap';
import { logError } from '../logError';
import type { ServerContext } from '../ServerContext';
import { cleanUpSocialData } from './cleanUpSocialData';
import { blockUser, removeFriend, unblockUser } from './friends/endFriendship';
import { respondToFriendRequest, sendFriendRequest } from './friends/friendRequests';
import { reportUser } from './moderation/reportUser';
import type { PushSender } from './PushSender';
import { setLike } from './snaps/likes';
import { editSharedSnap, getSnapState, publishSnap, withdrawSnap } from './snaps/snapVisibility';
import { handleMediaRequest } from './uploads/handleMediaRequest';

export interface SocialDependencies {
  /** Null sends no push messages. */
  pushSender: PushSender | null;
}

export function createSocialFunctions(
  context: ServerContext,
  { pushSender }: SocialDependencies,
): FunctionMap {
  /** Never rejects, because the change that the message announces is already stored. */
  async function sendPush(
    senderId: string,
    recipientId: string,
    subject: PushMessage['subject'],
  ): Promise<void> {
    if (!pushSender) return;
    try {
      const sender = (await getProfileReference(context.firestore, senderId).get()).data();
      if (!sender) return;
      const senderName = maskOffensiveWords(sender.displayName);
      await pushSender.sendMessage(recipientId, { senderName, subject });
    } catch (error) {
      logError(`Push message ${subject.kind} failed`, error);
    }
  }

  return {
    ...createCallable(sendFriendRequestCallable, async (uid, { handle }) => {
      const { addresseeId, status } = await sendFriendRequest(context, uid, handle);
      const kind = status === 'pending' ? 'friendRequest' : 'friendAccepted';
      await sendPush(uid, addresseeId, { kind });
      return { status };
    }),
    ...createCallable(respondToFriendRequestCallable, async (uid, { userId, isAccepted }) => {
      const hasChanged = await respondToFriendRequest(context, uid, userId, isAccepted);
      if (hasChanged && isAccepted) await sendPush(uid, userId, { kind: 'friendAccepted' });
    }),
    ...createCallable(removeFriendCallable, (uid, { userId }) =>
      removeFriend(context, uid, userId),
    ),
    ...createCallable(setBlockedCallable, (uid, { userId, isBlocked }) =>
      isBlocked ? blockUser(context, uid, userId) : unblockUser(context, uid, userId),
    ),
    ...createCallable(reportUserCallable, (uid, { userId, snapId, reason }) =>
      reportUser(context, { reporterId: uid, reportedId: userId, snapId, reason }),
    ),
    ...createCallable(getSnapStateCallable, (uid, { snapId }) =>
      getSnapState(context, uid, snapId),
    ),
    ...createCallable(setVisibilityCallable, async (uid, request) => {
      if (request.visibility === 'friends') {
        return { sharedSnap: await publishSnap(context, uid, request) };
      }
      await withdrawSnap(context, uid, request.snapId);
      return { sharedSnap: null };
    }),
    ...createCallable(editSharedSnapCallable, async (uid, { snapId, description }) => ({
      sharedSnap: await editSharedSnap(context, uid, snapId, description),
    })),
    ...createCallable(setLikeCallable, async (uid, request) => {
      const { ownerId, snapId, isLiked } = request;
      const hasChanged = await setLike(context, uid, request);
      if (hasChanged && isLiked) await sendPush(uid, ownerId, { kind: 'like', snapId });
    }),
    // A request holds a whole file in memory, and a decoded image while it re-encodes one.
    [SNAP_MEDIA_FUNCTION_NAME]: onRequest(
      { memory: '1GiB', concurrency: 8, timeoutSeconds: 300 },
      (request, response) => handleMediaRequest(context, request, response),
    ),
    deleteExpiredMedia: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 300 }, () =>
      cleanUpSocialData(context),
    ),
  };
}
