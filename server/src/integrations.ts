import type { Provider } from '@nestjs/common';
import {
  PushSender,
  UnavailablePushSender,
} from './notifications/push/push-sender.ts';
import {
  PurchaseVerifier,
  UnavailablePurchaseVerifier,
} from './billing/purchase-verifier.ts';

/** The outside services of a production server. */
export const productionIntegrations: Provider[] = [
  { provide: PurchaseVerifier, useClass: UnavailablePurchaseVerifier },
  { provide: PushSender, useClass: UnavailablePushSender },
];
