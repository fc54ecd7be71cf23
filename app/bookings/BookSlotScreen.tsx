import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CheckoutPage } from '@/components/bookings/checkout/CheckoutPage';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { UnavailableState } from '@/components/ui/UnavailableState';
import type { Business } from '@/domain/business/schemas';
import { facilityCollection, type Facility } from '@/domain/catalogue/schemas';
import { useSlotRental } from '@/hooks/bookings/useSlotRental';
import { useWithBusiness } from '@/hooks/bookings/useWithBusiness';

interface SlotCheckoutProps {
  business: Business;
  facility: Facility;
  date: string;
  startsAt: number;
}

function SlotCheckout({ business, facility, date, startsAt }: SlotCheckoutProps): ReactNode {
  const { t } = useTranslation();
  const rental = useSlotRental(business, facility, date, startsAt);
  const target = { facilityId: facility.id, startsAt };

  if (rental.error?.code === 'slot_not_offered') {
    return (
      <Page title={t('bookings.checkout.title')}>
        <UnavailableState message={t('refusals.slot_not_offered')} />
      </Page>
    );
  }
  return (
    <LoadablePage title={t('bookings.checkout.title')} source={rental}>
      {(session) => <CheckoutPage session={session} business={business} target={target} />}
    </LoadablePage>
  );
}

export function BookSlotScreen({ route }: ScreenProps<'BookSlot'>): ReactNode {
  const { t } = useTranslation();
  const { facilityId, date, startsAt } = route.params;
  const source = useWithBusiness(facilityCollection, facilityId);

  return (
    <LoadablePage title={t('bookings.checkout.title')} source={source}>
      {({ item, business }) => (
        <SlotCheckout business={business} facility={item} date={date} startsAt={Number(startsAt)} />
      )}
    </LoadablePage>
  );
}
