import Crown from 'lucide-react-native/icons/crown';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '@/components/ui/OfferCard';
import { showToast } from '@/components/ui/Toast';
import { answerInvitationContract, answerOwnershipOfferContract } from '@/domain/staff/contracts';
import type { Invitation, OwnershipOffer } from '@/domain/staff/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useReceivedOffers } from '@/hooks/staff/useReceivedOffers';
import { switchWorkspace } from '@/store/workspace';

function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const answer = useCallable(answerInvitationContract);
  const { businessId, businessName, role } = invitation;

  async function answerInvitation(isAccepted: boolean): Promise<void> {
    const outcome = await answer.run({ businessId, isAccepted });
    if (!outcome.ok || !isAccepted) return;
    showToast(t('staff.received.joined', { businessName }));
    switchWorkspace(businessId);
  }

  return (
    <OfferCard
      icon={Store}
      title={t(`staff.received.titles.${role}`, { businessName })}
      message={t(`staff.roleDescriptions.${role}`)}
      acceptLabel={t('staff.received.accept')}
      declineLabel={t('staff.received.decline')}
      action={answer}
      onAnswer={answerInvitation}
    />
  );
}

function OwnershipOfferCard({ offer }: { offer: OwnershipOffer }): ReactNode {
  const { t } = useTranslation();
  const answer = useCallable(answerOwnershipOfferContract);
  const { id: businessId, businessName } = offer;

  async function answerOffer(isAccepted: boolean): Promise<void> {
    const outcome = await answer.run({ businessId, isAccepted });
    if (!outcome.ok || !isAccepted) return;
    showToast(t('staff.received.owned', { businessName }));
    switchWorkspace(businessId);
  }

  return (
    <OfferCard
      icon={Crown}
      title={t('staff.received.titles.owner', { businessName })}
      message={t('staff.received.ownershipMessage')}
      acceptLabel={t('staff.received.accept')}
      declineLabel={t('staff.received.decline')}
      action={answer}
      onAnswer={answerOffer}
    />
  );
}

export function PendingInvitations(): ReactNode {
  const { invitations, ownershipOffers } = useReceivedOffers();
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {ownershipOffers.map((offer) => (
        <OwnershipOfferCard key={offer.id} offer={offer} />
      ))}
    </>
  );
}
