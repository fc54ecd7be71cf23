import { isAnonymized } from '@/domain/clients/buildClient';
import {
  clientCollection,
  linkOfferCollection,
  type Client,
  type LinkOffer,
} from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Refuses with `not_found` a client that is another business's, being merged away or anonymized. */
export async function getClient(
  work: UnitOfWork,
  businessId: string,
  clientId: string
): Promise<Client> {
  const client = await work.getInBusiness(clientCollection, clientId, businessId);
  if (client.mergedIntoId !== null || isAnonymized(client)) throw new Refusal('not_found');
  return client;
}

/** An account is linked to at most one client of a business. */
export async function findLinkedClient(
  work: UnitOfWork,
  businessId: string,
  userId: string
): Promise<Client | null> {
  const [client] = await work.query(clientCollection, (query) =>
    query.where('businessId', '==', businessId).where('userId', '==', userId).limit(1)
  );
  return client ?? null;
}

export function listLinkOffers(
  work: UnitOfWork,
  businessId: string,
  email: string
): Promise<LinkOffer[]> {
  return work.query(linkOfferCollection, (query) =>
    query.where('businessId', '==', businessId).where('email', '==', email)
  );
}
