import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TABULAR_DIGITS } from '@/components/ui/textStyles';
import { formatClock } from '@/domain/core/duration';
import { SECOND_MS } from '@/domain/core/time';
import type { Checkout } from '@/hooks/bookings/useCheckout';

interface CountdownRowProps {
  title: string;
  subtitle: string;
  remainingMs: number;
}

function CountdownRow({ title, subtitle, remainingMs }: CountdownRowProps): ReactNode {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={Timer} tone="warning" />}
      trailing={
        <Text role="timer" variant="section" style={TABULAR_DIGITS}>
          {formatClock(Math.floor(remainingMs / SECOND_MS))}
        </Text>
      }
    />
  );
}

/** Explains the member's hold, offer, waitlist position or booking for one session. */
export function SeatStatus({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { seat, now, hasPendingReceipt, isPromotedAutomatically } = checkout;
  const waitlistHint = t(`bookings.waitlist.${isPromotedAutomatically ? 'willBook' : 'willOffer'}`);

  switch (seat.kind) {
    case 'available':
      return seat.hasExpiredHold && <Banner icon={Timer} message={t('bookings.hold.expired')} />;
    case 'closed':
      return <Banner tone="warning" message={t(`refusals.${seat.reason}`)} />;
    case 'booked':
      return <Banner tone="success" icon={CircleCheck} message={t('bookings.checkout.booked')} />;
    case 'full':
      return <Banner icon={ListOrdered} message={waitlistHint} />;
    case 'waiting':
      return (
        <Row
          title={t('bookings.waitlist.position', { position: seat.entry.position })}
          subtitle={waitlistHint}
          leading={<IconTile icon={ListOrdered} tone="warning" />}
        />
      );
    case 'offered':
      return (
        <CountdownRow
          title={t('bookings.waitlist.offerTitle')}
          subtitle={t('bookings.waitlist.offerHint')}
          remainingMs={seat.entry.expiresAt - now}
        />
      );
    case 'held':
      return (
        <CountdownRow
          title={t('bookings.hold.title')}
          subtitle={t(hasPendingReceipt ? 'bookings.hold.paidHint' : 'bookings.hold.hint')}
          remainingMs={(seat.booking.holdExpiresAt ?? now) - now}
        />
      );
  }
}
