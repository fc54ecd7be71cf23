import { deriveId } from '@/functions/core/documents';
import type {
  ChargeRequest,
  PaymentGateway,
  RenewalResult,
  VerifiedCharge,
} from '@/functions/payments/gateway';
import { decodeReceipt } from './receipts';

/** `losesResponse` moves the money and then fails, like a timeout after the vendor has acted. */
type GatewayBehavior = 'succeeds' | 'declines' | 'unreachable' | 'losesResponse';

/** An in-memory payment vendor. Tests set `behavior` and inspect the money that moved. */
export class LocalGateway implements PaymentGateway {
  behavior: GatewayBehavior = 'succeeds';
  /** Keyed by idempotency key. */
  readonly renewals = new Map<string, ChargeRequest>();
  readonly refunds = new Map<string, ChargeRequest>();

  async verifyReceipt(receipt: string): Promise<VerifiedCharge | null> {
    return this.handleRequest(() => decodeReceipt(receipt));
  }

  async chargeRenewal(request: ChargeRequest): Promise<RenewalResult> {
    return this.handleRequest(() => {
      const isRepeat = this.renewals.has(request.idempotencyKey);
      if (this.behavior === 'declines' && !isRepeat) return { status: 'declined' };
      this.renewals.set(request.idempotencyKey, request);
      return { status: 'succeeded', chargeId: deriveId(request.idempotencyKey) };
    });
  }

  async refundCharge(request: ChargeRequest): Promise<void> {
    this.handleRequest(() => this.refunds.set(request.idempotencyKey, request));
  }

  async connectPayouts(): Promise<{ payoutsEnabled: boolean }> {
    return this.handleRequest(() => ({ payoutsEnabled: this.behavior !== 'declines' }));
  }

  private handleRequest<Result>(applyRequest: () => Result): Result {
    if (this.behavior === 'unreachable') throw new Error('LocalGateway is unreachable');
    const result = applyRequest();
    if (this.behavior === 'losesResponse') throw new Error('LocalGateway timed out');
    return result;
  }
}
