import type { PushMessage } from '../../../common/social';

export interface PushSender {
  sendMessage(recipientId: string, message: PushMessage): Promise<void>;
}
