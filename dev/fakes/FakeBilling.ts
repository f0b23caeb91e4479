import { v4 as generateUuid } from 'uuid';
import type { Billing, PaidPlan, PlanOffer } from '../../src/services/Billing';

const TIMEOUT_MS = 2000;

const OFFERS: PlanOffer[] = [
  { plan: 'pro', price: '$12' },
  { plan: 'team', price: '$29' },
  { plan: 'business', price: '$59' },
];

interface FakeBillingOptions {
  /** `decline` or `timeout` makes every purchase fail. */
  outcome?: string | null;
  /** The paid plan that the store account starts with. */
  plan?: string | null;
}

/** Issues receipts that only the development server's FakePurchaseVerifier accepts. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<() => void>();
  private subscription?: { plan: PaidPlan; receipt: string };

  constructor(private readonly options: FakeBillingOptions = {}) {
    const offer = OFFERS.find(({ plan }) => plan === options.plan);
    this.subscription = offer && createSubscription(offer.plan);
  }

  async listOffers() {
    return OFFERS;
  }

  async getPlan() {
    return this.subscription?.plan ?? 'free';
  }

  async purchase(plan: PaidPlan) {
    if (this.options.outcome === 'decline') {
      throw new Error(`purchase of plan ${plan} was declined`);
    }
    if (this.options.outcome === 'timeout') {
      await new Promise<void>(resolve => setTimeout(resolve, TIMEOUT_MS));
      throw new Error(
        `purchase of plan ${plan} timed out after ${TIMEOUT_MS} ms`,
      );
    }
    this.subscription = createSubscription(plan);
    this.listeners.forEach(listener => listener());
    return this.subscription.receipt;
  }

  async restore() {
    return this.subscription?.receipt;
  }

  addChangeListener(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

function createSubscription(plan: PaidPlan) {
  return { plan, receipt: `fake:${plan}:${generateUuid()}` };
}
