import type { z } from 'zod';
import type { CallableDefinition } from '../../common/callables/defineCallable';
import {
  removeFriendCallable,
  reportUserCallable,
  respondToFriendRequestCallable,
  sendFriendRequestCallable,
  setBlockedCallable,
} from '../../common/callables/friends';
import type { ReportReason } from '../../common/social';
import { assertOnline } from '../../stores/connection';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Each action rejects with 'offline' instead of being queued. */
interface FriendActions {
  /** Confirms the outcome in a toast. */
  sendRequest: (handle: string) => Promise<void>;
  respondToRequest: (userId: string, isAccepted: boolean) => Promise<unknown>;
  removeFriend: (userId: string) => Promise<unknown>;
  setBlocked: (userId: string, isBlocked: boolean) => Promise<unknown>;
  reportUser: (userId: string, snapId: string | null, reason: ReportReason) => Promise<unknown>;
}

export function useFriendActions(): FriendActions {
  const { services } = useSession();
  const showToast = useToast();

  async function callOnline<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    definition: CallableDefinition<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
  ): Promise<z.output<ResponseSchema>> {
    assertOnline(services);
    return services.functions.callFunction(definition, request);
  }

  return {
    async sendRequest(handle) {
      const { status } = await callOnline(sendFriendRequestCallable, { handle });
      const message =
        status === 'pending' ? `Request sent to @${handle}` : `You and @${handle} are now friends`;
      showToast({ tone: 'success', message });
    },
    respondToRequest: (userId, isAccepted) =>
      callOnline(respondToFriendRequestCallable, { userId, isAccepted }),
    removeFriend: (userId) => callOnline(removeFriendCallable, { userId }),
    setBlocked: (userId, isBlocked) => callOnline(setBlockedCallable, { userId, isBlocked }),
    reportUser: (userId, snapId, reason) =>
      callOnline(reportUserCallable, { userId, snapId, reason }),
  };
}
