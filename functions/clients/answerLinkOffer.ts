import { requireProfile } from '@/functions/auth/requireProfile';
import { answerLinkOfferContract } from '@/domain/clients/contracts';
import { clientCollection, linkOfferCollection, type LinkOffer } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { findLinkedClient, listLinkOffers } from './queries';
import { scheduleRecordSync } from './syncRecords';

async function linkClient(work: UnitOfWork, offer: LinkOffer, userId: string): Promise<void> {
  const { businessId, clientId, email } = offer;
  await requireProfile(work, userId);
  if (await findLinkedClient(work, businessId, userId)) throw new Refusal('account_already_linked');

  const client = await work.get(clientCollection, clientId);
  work.update(clientCollection, client.id, { userId });
  scheduleRecordSync(work, client.id);
  // Other clients with this address are relatives, whose credits and history stay separate.
  for (const { id } of await listLinkOffers(work, businessId, email)) {
    work.delete(linkOfferCollection, id);
  }
}

export const answerLinkOffer = defineCallable(answerLinkOfferContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { userId, email } = context.caller;
    const offer = await work.find(linkOfferCollection, input.clientId);
    if (offer?.email !== email) throw new Refusal('not_found');

    if (input.isAccepted) await linkClient(work, offer, userId);
    else work.delete(linkOfferCollection, offer.id);
    return null;
  })
);
