import { ApiError } from '../http/api-error.ts';
import type { Plan } from '../workspaces/workspaces.tables.ts';

export interface VerifiedPurchase {
  /** The store's id of the subscription, equal for all of its receipts. */
  purchaseId: string;
  plan: Plan;
}

/** Checks a receipt with the store that issued it. An entry point provides the implementation. */
export abstract class PurchaseVerifier {
  /** Resolves with undefined when the store does not confirm an active subscription. */
  abstract verifyReceipt(
    receipt: string,
  ): Promise<VerifiedPurchase | undefined>;
}

export class UnavailablePurchaseVerifier extends PurchaseVerifier {
  verifyReceipt(): Promise<never> {
    return Promise.reject(
      new ApiError(
        'unavailable',
        'this server verifies no receipts; its operator sets plans with set-plan',
      ),
    );
  }
}
