import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { clientNoteCollection } from '@/domain/clients/schemas';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { paymentCollection } from '@/domain/payments/schemas';

/** The collections that refer to a client by `clientId`, with the fields that they copy from it. */
export const CLIENT_RECORDS = [
  { collection: bookingCollection, copiedFields: ['userId', 'clientName'] },
  { collection: waitlistCollection, copiedFields: ['userId', 'clientName'] },
  { collection: membershipCollection, copiedFields: ['userId', 'clientName'] },
  { collection: ledgerCollection, copiedFields: ['userId'] },
  { collection: paymentCollection, copiedFields: ['userId', 'clientName'] },
  { collection: clientNoteCollection, copiedFields: [] },
] as const;
