import {
  PurchaseVerifier,
  type VerifiedPurchase,
} from '../src/billing/purchase-verifier.ts';
import { PLANS } from '../src/workspaces/workspaces.tables.ts';

/** Accepts the receipts of the app's FakeBilling: `fake:<plan>:<purchase id>`. */
export class FakePurchaseVerifier extends PurchaseVerifier {
  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined> {
    const [, planName, purchaseId] =
      /^fake:(\w+):([\w-]+)$/.exec(receipt) ?? [];
    const plan = PLANS.find(candidate => candidate === planName);
    return plan && { purchaseId, plan };
  }
}
