import { clientCollection, type Client } from '@/domain/clients/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { renewLinkOffer } from './renewLinkOffer';
import { registerTags } from './tags';

/** Stores a new client together with its tags and its link offer. */
export async function insertClient(work: UnitOfWork, client: Client): Promise<Client> {
  const tags = await registerTags(work, client.businessId, client.tags);
  if (client.email !== null) await renewLinkOffer(work, client);
  return work.save(clientCollection, { ...client, tags });
}
