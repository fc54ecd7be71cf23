import { difference } from 'es-toolkit/array';
import { saveClientContract, setClientArchivedContract } from '@/domain/clients/contracts';
import { buildClient } from '@/domain/clients/buildClient';
import { clientCollection, type Client, type ClientDetails } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { deriveId } from '@/functions/core/documents';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listLiveMemberships } from '@/functions/memberships/credits';
import { insertClient } from './insertClient';
import { getClient } from './queries';
import { renewLinkOffer } from './renewLinkOffer';
import { scheduleRecordSync } from './syncRecords';
import { deleteUnusedTags, registerTags } from './tags';

async function updateClient(
  work: UnitOfWork,
  previous: Client,
  details: ClientDetails
): Promise<Client> {
  const hasNewEmail = details.email !== previous.email;
  const invitedAt = hasNewEmail ? null : previous.invitedAt;
  const tags = await registerTags(work, previous.businessId, details.tags);
  const client = buildClient({ ...previous, ...details, tags, invitedAt });
  work.save(clientCollection, client);

  await deleteUnusedTags(work, client.businessId, difference(previous.tags, tags));
  if (hasNewEmail) await renewLinkOffer(work, client);
  if (client.name !== previous.name) scheduleRecordSync(work, client.id);
  return client;
}

export const saveClient = defineCallable(saveClientContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const { businessId, clientId, details } = input;
    if (clientId !== null) {
      return updateClient(work, await getClient(work, businessId, clientId), details);
    }

    const id = deriveId('client', businessId, input.requestId);
    const existingClient = await work.find(clientCollection, id);
    if (existingClient) return existingClient;
    return insertClient(work, buildClient({ ...details, id, businessId, createdAt: work.now }));
  })
);

export const setClientArchived = defineCallable(setClientArchivedContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const client = await getClient(work, input.businessId, input.clientId);
    const memberships = await listLiveMemberships(work, client.id);
    const hasRenewingPlan = memberships.some(({ dueAt }) => dueAt !== null);
    if (input.archived && hasRenewingPlan) throw new Refusal('client_plan_renews');
    return work.update(clientCollection, client.id, { archived: input.archived });
  })
);
