import { inviteClientContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { queueInvitationMail } from '@/functions/mail/invitationMail';
import { getClient } from './queries';
import { renewLinkOffer } from './renewLinkOffer';

export const inviteClient = defineCallable(inviteClientContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const client = await getClient(work, input.businessId, input.clientId);
    if (client.userId !== null) throw new Refusal('client_already_linked');
    if (client.email === null) throw new Refusal('client_email_missing');
    const offer = await renewLinkOffer(work, client);
    if (!offer) throw new Refusal('client_email_in_use');

    work.update(clientCollection, client.id, { invitedAt: work.now });
    await queueInvitationMail(work, context.staff, {
      to: offer.email,
      textKey: 'clients.invite.mail',
      params: { name: client.name },
    });
    return null;
  })
);
