import {
  removeFriendCallable,
  reportUserCallable,
  respondToFriendRequestCallable,
  sendFriendRequestCallable,
  setBlockedCallable,
} from '../../common/callables/friends';
import type { Friendship, ReportReason } from '../../common/social';
import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';

/** Resolves to 'accepted' if the addressee had already sent a request to the user. */
export async function sendFriendRequest(
  { services }: UserSession,
  handle: string,
): Promise<Friendship['status']> {
  assertOnline(services);
  return (await services.functions.callFunction(sendFriendRequestCallable, { handle })).status;
}

export async function respondToFriendRequest(
  { services }: UserSession,
  userId: string,
  isAccepted: boolean,
): Promise<void> {
  assertOnline(services);
  await services.functions.callFunction(respondToFriendRequestCallable, { userId, isAccepted });
}

export async function removeFriend({ services }: UserSession, userId: string): Promise<void> {
  assertOnline(services);
  await services.functions.callFunction(removeFriendCallable, { userId });
}

export async function setBlocked(
  { services }: UserSession,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  assertOnline(services);
  await services.functions.callFunction(setBlockedCallable, { userId, isBlocked });
}

export async function reportUser(
  { services }: UserSession,
  userId: string,
  snapId: string | null,
  reason: ReportReason,
): Promise<void> {
  assertOnline(services);
  await services.functions.callFunction(reportUserCallable, { userId, snapId, reason });
}
