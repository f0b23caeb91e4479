import type { Provider } from '@nestjs/common';
import {
  PushSender,
  UnavailablePushSender,
} from './notifications/push/push-sender.ts';

/** The outside services of a production server. */
export const productionIntegrations: Provider[] = [
  { provide: PushSender, useClass: UnavailablePushSender },
];
