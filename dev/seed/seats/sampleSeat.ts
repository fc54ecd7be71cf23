import { getPseudoRandom } from '@/dev/fixtures/pseudoRandom';
import { MAIN_BUSINESS_ID, TEST_LOGINS } from '@/dev/seed/logins';
import type { Booking } from '@/domain/bookings/schemas';
import type { Client } from '@/domain/clients/schemas';
import type { Membership } from '@/domain/memberships/schemas';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import {
  confirmHold,
  confirmHoldWithCredit,
  createHold,
  recordBookingPayment,
} from '@/functions/bookings/holds';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import type { PaymentSource } from '@/functions/payments/recordPayment';

export interface SampleSeat {
  sessionId: string;
  client: Client;
  membership: Membership | null;
  qrToken: string;
}

async function choosePaymentSource(work: UnitOfWork, hold: Booking): Promise<PaymentSource> {
  if (hold.userId !== null) return { method: 'card', chargeId: hold.id };
  const staffId = getStaffId(MAIN_BUSINESS_ID, TEST_LOGINS.manager.userId);
  const method = getPseudoRandom(hold.clientId) < 0.4 ? 'cash' : 'terminal';
  return { method, staff: await work.get(staffCollection, staffId) };
}

/** Books a seat that is known to be available, without the queries that `takeSeat` needs. */
export async function bookSampleSeat(
  work: UnitOfWork,
  { sessionId, client, membership, qrToken }: SampleSeat
): Promise<Booking> {
  const holder = { userId: client.userId, clientId: client.id, clientName: client.name };
  const hold = await createHold(work, sessionId, holder, qrToken);
  if (hold.priceCents === 0) return confirmHold(work, hold, { paidWith: 'free' });
  if (membership) return confirmHoldWithCredit(work, hold, membership);

  const source = await choosePaymentSource(work, hold);
  const payment = await recordBookingPayment(work, hold, hold.priceCents, source);
  const paidWith = source.method === 'card' ? 'card' : 'desk';
  return confirmHold(work, hold, { paidWith, paymentId: payment.id });
}
