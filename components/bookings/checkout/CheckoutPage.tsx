import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientLinkOffers } from '@/components/clients/ClientLinkOffers';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import type { SeatTarget } from '@/domain/bookings/contracts';
import { isBookable } from '@/domain/bookings/seatState';
import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { useCheckout } from '@/hooks/bookings/useCheckout';
import { CheckoutFooter } from './CheckoutFooter';
import { PaymentOptions } from './PaymentOptions';
import { SessionOverview } from './SessionOverview';

interface CheckoutPageProps {
  /** For a free facility slot, the rental that booking it would create. */
  session: Session;
  business: Business;
  target: SeatTarget;
}

/** The page on which a member books a class or a facility slot. */
export function CheckoutPage({ session, business, target }: CheckoutPageProps): ReactNode {
  const { t } = useTranslation();
  const source = useCheckout(session, business);

  return (
    <Page
      title={t('bookings.checkout.title')}
      footer={
        source.data && <CheckoutFooter session={session} target={target} checkout={source.data} />
      }>
      <LoadableView source={source}>
        {(checkout) => (
          <>
            <ClientLinkOffers businessId={business.id} />
            <SessionOverview session={session} business={business} checkout={checkout} />
            {isBookable(checkout.seat) &&
              checkout.priceCents > 0 &&
              !checkout.hasPendingReceipt && <PaymentOptions checkout={checkout} />}
          </>
        )}
      </LoadableView>
    </Page>
  );
}
