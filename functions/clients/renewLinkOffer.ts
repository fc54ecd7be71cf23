import { buildLinkOffer } from '@/domain/clients/buildClient';
import {
  clientCollection,
  linkOfferCollection,
  type Client,
  type LinkOffer,
} from '@/domain/clients/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

async function isEmailLinked(work: UnitOfWork, offer: LinkOffer): Promise<boolean> {
  const clients = await work.query(clientCollection, (query) =>
    query.where('businessId', '==', offer.businessId).where('email', '==', offer.email)
  );
  return clients.some((client) => client.userId !== null);
}

/**
 * Offers the client to the holder of its email address, replacing any earlier offer. Returns null
 * if there is nothing to offer, as for a child who has the address of a linked parent.
 */
export async function renewLinkOffer(work: UnitOfWork, client: Client): Promise<LinkOffer | null> {
  const offer = buildLinkOffer(client);
  if (offer && !(await isEmailLinked(work, offer))) return work.save(linkOfferCollection, offer);
  work.delete(linkOfferCollection, client.id);
  return null;
}
