import type { PushMessage } from './push.schemas.ts';

export type PushResult = 'sent' | 'invalid_token' | 'unavailable';

/** The push provider; also its injection token. A rejection makes the job retry. */
export abstract class PushSender {
  abstract sendPush(token: string, message: PushMessage): Promise<PushResult>;
}

/** Sheaf ships with no push provider. */
export class UnavailablePushSender extends PushSender {
  sendPush(): Promise<PushResult> {
    return Promise.resolve('unavailable');
  }
}
