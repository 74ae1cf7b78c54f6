import type { PushMessage } from '../../../common/social';

export interface PushSender {
  send(recipientId: string, message: PushMessage): Promise<void>;
}
