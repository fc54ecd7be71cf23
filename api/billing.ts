/** The server verifies `receipt` through its gateway; the outcome alone grants nothing. */
export type PurchaseResult =
  { status: 'succeeded'; receipt: string } | { status: 'failed' } | { status: 'cancelled' };

export interface BillingPlan {
  id: string;
  priceCents: number;
}

/** Sells membership plans through a billing vendor. */
export interface Billing {
  /** Lists the plans that the vendor can sell. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Returns the receipts of the user's earlier purchases. */
  restore(): Promise<string[]>;
}

/** Takes a one-off card payment for a held seat. */
export interface CardPayments {
  payForBooking(bookingId: string, amountCents: number): Promise<PurchaseResult>;
}
