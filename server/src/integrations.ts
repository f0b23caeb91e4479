import type { Provider } from '@nestjs/common';
import {
  PurchaseVerifier,
  UnavailablePurchaseVerifier,
} from './billing/purchase-verifier.ts';
import {
  PushSender,
  UnavailablePushSender,
} from './notifications/push/push-sender.ts';

/** The outside services of a production server. */
export const productionIntegrations: Provider[] = [
  { provide: PurchaseVerifier, useClass: UnavailablePurchaseVerifier },
  { provide: PushSender, useClass: UnavailablePushSender },
];
