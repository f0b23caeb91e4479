import type { Provider } from '@nestjs/common';
import { PurchaseVerifier } from '../src/billing/purchase-verifier.ts';
import { PushSender } from '../src/notifications/push/push-sender.ts';
import { FakePurchaseVerifier } from './fake-purchase-verifier.ts';
import { FakePushSender } from './fake-push-sender.ts';

/** The outside services of development and tests. */
export const fakeIntegrations: Provider[] = [
  { provide: PurchaseVerifier, useClass: FakePurchaseVerifier },
  { provide: PushSender, useClass: FakePushSender },
];
