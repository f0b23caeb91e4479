import type { Provider } from '@nestjs/common';
import { PushSender } from '../src/notifications/push/push-sender.ts';
import { FakePushSender } from './fake-push-sender.ts';

/** The outside services of development and tests. */
export const fakeIntegrations: Provider[] = [
  { provide: PushSender, useClass: FakePushSender },
];
