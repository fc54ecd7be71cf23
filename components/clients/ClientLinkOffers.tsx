import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '@/components/ui/OfferCard';
import { showToast } from '@/components/ui/Toast';
import { businessCollection } from '@/domain/business/schemas';
import { answerLinkOfferContract } from '@/domain/clients/contracts';
import type { LinkOffer } from '@/domain/clients/schemas';
import { useLinkOffers } from '@/hooks/clients/useLinkOffers';
import { useCallable } from '@/hooks/core/useAction';
import { useDocument } from '@/hooks/core/useFetchedData';

function LinkOfferCard({ offer }: { offer: LinkOffer }): ReactNode {
  const { t } = useTranslation();
  const business = useDocument(businessCollection, offer.businessId);
  const answer = useCallable(answerLinkOfferContract);
  const businessName = business.data?.name ?? t('clients.offer.unnamedClub');

  async function answerOffer(isAccepted: boolean): Promise<void> {
    const outcome = await answer.run({ clientId: offer.clientId, isAccepted });
    if (outcome.ok && isAccepted) showToast(t('clients.offer.linked', { businessName }));
  }

  return (
    <OfferCard
      icon={Link}
      title={t('clients.offer.title', { name: offer.clientName })}
      message={t('clients.offer.message', { businessName })}
      acceptLabel={t('clients.offer.accept')}
      declineLabel={t('clients.offer.decline')}
      action={answer}
      onAnswer={answerOffer}
    />
  );
}

/** Asks the member about each client record that a club holds under their email address. */
export function ClientLinkOffers({ businessId }: { businessId?: string }): ReactNode {
  return useLinkOffers(businessId).map((offer) => <LinkOfferCard key={offer.id} offer={offer} />);
}
