export type PaidPlan = 'pro' | 'team' | 'business';

export interface PlanOffer {
  plan: PaidPlan;
  /** The price of a month, as the store formats it. */
  price: string;
}

/** The app store's subscriptions. The server changes a plan only after it has verified a receipt. */
export interface Billing {
  /** Empty where no store sells plans. */
  listOffers(): Promise<PlanOffer[]>;
  /** The plan that the device's store account pays for. */
  getPlan(): Promise<PaidPlan | 'free'>;
  /** Resolves with the receipt. Rejects when the store declines or times out. */
  purchase(plan: PaidPlan): Promise<string>;
  /** Resolves with the receipt of the store account's subscription, if it has one. */
  restore(): Promise<string | undefined>;
  /** `listener` runs when the result of `getPlan` changes. Returns its removal. */
  addChangeListener(listener: () => void): () => void;
}

/** For a build without a store, in which the server's operator sets plans. */
export const unavailableBilling: Billing = {
  listOffers: async () => [],
  getPlan: async () => 'free',
  purchase: plan => Promise.reject(new Error(`no store sells plan ${plan}`)),
  restore: async () => undefined,
  addChangeListener: () => () => undefined,
};
