import type { Client } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { getChargedCents } from '@/domain/payments/amounts';
import { paymentCollection, type DeskMethod, type Payment } from '@/domain/payments/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { createId, deriveId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { appendPayment } from './appendPayment';

export type PaymentSource =
  { method: 'card'; chargeId: string } | { method: DeskMethod; staff: StaffMember };

export interface Sale {
  client: Pick<Client, 'id' | 'businessId' | 'userId' | 'name'>;
  type: 'booking' | 'subscription';
  amountCents: number;
  /** The name of the session or plan. */
  description: string;
}

function getChargePaymentId(chargeId: string): string {
  return deriveId('charge', chargeId);
}

function appendSale(
  work: UnitOfWork,
  { client, type, amountCents, description }: Sale,
  outcome: Pick<Payment, 'id' | 'status' | 'method' | 'chargeId'>
): Promise<Payment> {
  return appendPayment(work, {
    ...outcome,
    businessId: client.businessId,
    userId: client.userId,
    clientId: client.id,
    clientName: client.name,
    type,
    description,
    amountCents: getChargedCents(amountCents, outcome.method),
    originalPaymentId: null,
    settlement: null,
  });
}

/** Returns the payment that already records `chargeId`, which identifies a repeated request. */
export function findChargePayment(work: UnitOfWork, chargeId: string): Promise<Payment | null> {
  return work.find(paymentCollection, getChargePaymentId(chargeId));
}

/**
 * Records money received; a complimentary sale is recorded as 0 cents. Refuses a charge that is
 * already recorded with `invalid_receipt`.
 */
export async function recordPayment(
  work: UnitOfWork,
  { source, ...sale }: Sale & { source: PaymentSource }
): Promise<Payment> {
  if (source.method === 'card') {
    if (await findChargePayment(work, source.chargeId)) throw new Refusal('invalid_receipt');
    const id = getChargePaymentId(source.chargeId);
    return appendSale(work, sale, { ...source, id, status: 'succeeded' });
  }

  const payment = await appendSale(work, sale, {
    id: createId(),
    status: 'succeeded',
    method: source.method,
    chargeId: null,
  });
  recordAudit(work, source.staff, {
    category: 'money',
    action: 'desk_payment_recorded',
    subjectId: payment.clientId,
    subjectName: payment.clientName,
    params: { amountCents: payment.amountCents, description: payment.description },
  });
  return payment;
}

/** Records a card charge that the gateway declined. It counts in no total. */
export function recordDeclinedCharge(work: UnitOfWork, sale: Sale): Promise<Payment> {
  return appendSale(work, sale, {
    id: createId(),
    status: 'failed',
    method: 'card',
    chargeId: null,
  });
}
