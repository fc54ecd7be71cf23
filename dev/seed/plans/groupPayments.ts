import { getPseudoRandom } from '@/dev/fixtures/pseudoRandom';
import { getSeedClientId } from '@/dev/seed/clients';
import { clientCollection } from '@/domain/clients/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { recordPayment } from '@/functions/payments/recordPayment';

const GROUPS = [
  { organizerName: 'Gonzalo Arias', description: 'Padel league', pricePerPersonCents: 1500 },
  { organizerName: 'Mercedes Cano', description: 'Company yoga', pricePerPersonCents: 1200 },
];
const MIN_GROUP_SIZE = 16;
const GROUP_SIZE_SPREAD = 8;

/** Records group bookings, which replace the per-seat revenue of dates that have no sessions. */
export async function recordGroupPayments(work: UnitOfWork, staff: StaffMember): Promise<void> {
  for (const { organizerName, description, pricePerPersonCents } of GROUPS) {
    const groupSize =
      MIN_GROUP_SIZE + Math.floor(getPseudoRandom(description, work.now) * GROUP_SIZE_SPREAD);
    await recordPayment(work, {
      client: await work.get(clientCollection, getSeedClientId(organizerName)),
      type: 'booking',
      amountCents: groupSize * pricePerPersonCents,
      description,
      source: { method: 'transfer', staff },
    });
  }
}
