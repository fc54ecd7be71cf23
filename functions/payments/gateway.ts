export interface VerifiedCharge {
  /** Unique for each charge, and valid as a document ID. */
  chargeId: string;
  userId: string;
  amountCents: number;
  /** The booking or plan that the charge paid for. */
  item: { kind: 'booking' | 'plan'; id: string };
}

/** A request repeated with the same `idempotencyKey` moves money at most once. */
export interface ChargeRequest {
  idempotencyKey: string;
  /** The charge to refund, or the charge whose payment method a renewal reuses. */
  chargeId: string;
  amountCents: number;
}

export type RenewalResult = { status: 'succeeded'; chargeId: string } | { status: 'declined' };

/** The server's port to a payment vendor. A method rejects when the vendor is unreachable. */
export interface PaymentGateway {
  /** Resolves to null for a receipt that the vendor did not issue. */
  verifyReceipt(receipt: string): Promise<VerifiedCharge | null>;
  chargeRenewal(request: ChargeRequest): Promise<RenewalResult>;
  refundCharge(request: ChargeRequest): Promise<void>;
  connectPayouts(account: {
    businessId: string;
    ownerId: string;
  }): Promise<{ payoutsEnabled: boolean }>;
}
