import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubLinkRow } from '@/components/bookings/ClubLinkRow';
import { RefundDeadlineRow } from '@/components/bookings/RefundDeadlineRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { HeroCard } from '@/components/ui/HeroCard';
import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import type { Checkout } from '@/hooks/bookings/useCheckout';
import { useSpanFormatter } from '@/hooks/bookings/useSpanFormatter';
import { useFormatter } from '@/hooks/core/useFormatter';
import { SeatStatus } from './SeatStatus';

interface SessionOverviewProps {
  session: Session;
  business: Business;
  checkout: Checkout;
}

export function SessionOverview({ session, business, checkout }: SessionOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatSpan = useSpanFormatter();
  const { seat, priceCents, now } = checkout;
  const { timeZone } = business;

  function getSeatBadge(): string | undefined {
    if (seat.kind === 'full' || seat.kind === 'waiting') return t('refusals.session_full');
    if (seat.kind !== 'available' || isRental(session)) return undefined;
    return t('bookings.checkout.seatsLeft', { count: seat.seatCount });
  }

  return (
    <>
      <HeroCard
        label={t(`common.sports.${session.sport}`)}
        figure={session.name}
        caption={formatSpan(session, timeZone)}
        badge={getSeatBadge()}
      />
      <SeatStatus checkout={checkout} />
      <ClubLinkRow
        businessId={business.id}
        name={business.name}
        address={`${business.address}, ${business.city}`}
      />
      <DividedList>
        {session.instructorId !== null && session.instructorName !== null && (
          <DetailRow label={t('common.roles.instructor')} value={session.instructorName} />
        )}

        <DetailRow
          label={t('bookings.checkout.price')}
          value={priceCents === 0 ? t('bookings.payments.free') : formatMoney(priceCents)}
        />
        {checkout.hasCost && seat.kind !== 'closed' && seat.kind !== 'booked' && (
          <RefundDeadlineRow startsAt={session.startsAt} timeZone={timeZone} now={now} />
        )}
      </DividedList>
    </>
  );
}
