import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { SlotGrid } from '@/components/bookings/SlotGrid';
import { Banner } from '@/components/ui/Banner';
import { DayStrip } from '@/components/ui/DayStrip';
import { HeroCard } from '@/components/ui/HeroCard';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { getFirstRentalDate } from '@/domain/bookings/rentalDates';
import type { Business } from '@/domain/business/schemas';
import { facilityCollection, type Facility } from '@/domain/catalogue/schemas';
import { useWithBusiness } from '@/hooks/bookings/useWithBusiness';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow, useToday } from '@/hooks/core/useNow';

function SlotPicker({ business, facility }: { business: Business; facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const today = useToday(business.timeZone);
  const firstDate = getFirstRentalDate(business, facility, useNow());
  const [date, setDate] = useState(firstDate);

  if (business.status === 'closed') return <Banner message={t('refusals.business_closed')} />;
  if (facility.archived) return <Banner message={t('refusals.not_found')} />;
  return (
    <>
      <DayStrip date={date} today={today} minimumDate={firstDate} onChange={setDate} />
      <SlotGrid business={business} facility={facility} date={date} />
    </>
  );
}

export function BookFacilityScreen({ route }: ScreenProps<'BookFacility'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const source = useWithBusiness(facilityCollection, route.params.facilityId);

  function describePrice({ pricePerSlotCents, slotMinutes }: Facility): string {
    const isFree = pricePerSlotCents === 0;
    const price = isFree ? t('bookings.payments.free') : formatMoney(pricePerSlotCents);
    return t('bookings.slots.price', { price, minutes: slotMinutes });
  }

  return (
    <Page title={t('bookings.slots.title')}>
      <LoadableView source={source}>
        {({ item: facility, business }) => (
          <>
            <HeroCard
              label={business.name}
              figure={facility.name}
              caption={describePrice(facility)}
            />
            <SlotPicker business={business} facility={facility} />
          </>
        )}
      </LoadableView>
    </Page>
  );
}
