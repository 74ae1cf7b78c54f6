import type { SocialDependencies } from '../../functions/src/social/createSocialFunctions';
import type { ServerContext } from '../../functions/src/ServerContext';
import { getPushInboxPath } from '../social/devPushInbox';

export function createDevSocialDependencies({ firestore }: ServerContext): SocialDependencies {
  return {
    pushSender: {
      async sendMessage(recipientId, message) {
        await firestore.collection(getPushInboxPath(recipientId)).add(message);
      },
    },
  };
}
