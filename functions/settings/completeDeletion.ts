import { z } from 'zod';
import { canMemberCancel, isRefundable } from '@/domain/bookings/refunds';
import { bookingCollection } from '@/domain/bookings/schemas';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { releaseBooking } from '@/functions/bookings/releaseBooking';
import { anonymizeClientRecords } from '@/functions/clients/anonymizeClients';
import { deleteCommunityData } from '@/functions/community/deleteCommunityData';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listLiveMemberships } from '@/functions/memberships/credits';
import { endMembership } from '@/functions/memberships/endMembership';
import { anonymizeStaffHistory, deleteOwnedDocuments, eraseEmailAddress } from './personalData';

/** An account whose data is not all deleted yet. The document ID is the user ID. */
const deletionSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  clientIds: z.array(idSchema),
});
type Deletion = z.infer<typeof deletionSchema>;
export const pendingDeletionCollection = defineCollection(
  'pendingAccountDeletions',
  deletionSchema
);

/** Refunds what the member's own cancellations would: a booking before its deadline, and no plan. */
async function cancelBookingsAndMemberships(work: UnitOfWork, clientId: string): Promise<void> {
  const bookings = await work.findWhere(bookingCollection, {
    clientId,
    status: ['pending_payment', 'confirmed'],
  });
  for (const booking of bookings.filter((candidate) => canMemberCancel(candidate, work.now))) {
    const isRefunded = isRefundable(booking, work.now);
    await releaseBooking(work, booking.id, { reason: 'account_deleted', isRefunded });
  }
  for (const { id } of await listLiveMemberships(work, clientId)) await endMembership(work, id);
}

/** Every step is idempotent, so an interrupted run is resumed by running it again. */
export async function completeDeletion(
  ports: Ports,
  { id: userId, email, clientIds }: Deletion
): Promise<void> {
  const { users } = await ports.auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await ports.auth.deleteUser(userId);
  if (email !== null) await eraseEmailAddress(ports, email);

  for (const clientId of clientIds) {
    await runUnitOfWork(ports, (work) => cancelBookingsAndMemberships(work, clientId));
    await anonymizeClientRecords(ports, clientId);
  }
  await anonymizeStaffHistory(ports, userId);
  await deleteCommunityData(ports, userId);
  // Last, since a notice can be sent for as long as any other document holds the user ID.
  await deleteOwnedDocuments(ports, userId);
  await getCollection(ports.db, pendingDeletionCollection).doc(userId).delete();
}
