import { requireProfile } from '@/functions/auth/requireProfile';
import { userCollection } from '@/domain/auth/schemas';
import { buildClient } from '@/domain/clients/buildClient';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { Caller } from '@/functions/core/context';
import { deriveId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { findLinkedClient, listLinkOffers } from './queries';

/** Returns the ID of the client that a member's first booking or purchase creates. */
export function getMemberClientId(businessId: string, userId: string): string {
  return deriveId('memberClient', businessId, userId);
}

async function createMemberClient(
  work: UnitOfWork,
  businessId: string,
  { userId, email }: Caller
): Promise<Client> {
  // Simultaneous first bookings derive the same ID, so their transactions conflict.
  const id = getMemberClientId(businessId, userId);
  const [offers] = await Promise.all([
    email === null ? [] : listLinkOffers(work, businessId, email),
    work.prefetch([
      [userCollection, userId],
      [clientCollection, id],
    ]),
  ]);
  const { displayName: name } = await requireProfile(work, userId);
  if (offers.length > 0) throw new Refusal('client_link_pending');

  const existingClient = await work.find(clientCollection, id);
  if (existingClient) return existingClient;
  const client = buildClient({ id, businessId, userId, name, email, createdAt: work.now });
  return work.save(clientCollection, client);
}

/**
 * Returns the caller's client, restoring or creating it if necessary. Refuses with
 * `client_link_pending`, before any write, while a link offer is unanswered. It takes one round
 * trip for an existing client and two for a new one, and may run in parallel in one unit of work.
 */
export async function resolveMemberClient(
  work: UnitOfWork,
  businessId: string,
  caller: Caller
): Promise<Client> {
  const client = await findLinkedClient(work, businessId, caller.userId);
  if (!client) return createMemberClient(work, businessId, caller);
  return client.archived ? work.update(clientCollection, client.id, { archived: false }) : client;
}
