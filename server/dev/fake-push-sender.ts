import {
  type PushResult,
  PushSender,
} from '../src/notifications/push/push-sender.ts';
import type { PushMessage } from '../src/notifications/push/push.schemas.ts';

/** Records pushes instead of sending them, and refuses tokens that start with `invalid`. */
export class FakePushSender extends PushSender {
  readonly pushes: { token: string; message: PushMessage }[] = [];

  sendPush(token: string, message: PushMessage): Promise<PushResult> {
    if (token.startsWith('invalid')) {
      return Promise.resolve('invalid_token');
    }
    this.pushes.push({ token, message });
    return Promise.resolve('sent');
  }
}
