import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SPORT_ICONS } from '@/components/ui/sportIcons';
import { colors } from '@/components/ui/theme';
import type { Booking, WaitlistEntry } from '@/domain/bookings/schemas';
import { useSpanFormatter } from '@/hooks/bookings/useSpanFormatter';
import { BookingStatusPill } from './BookingStatusPill';
import { useOpenReservation } from './useOpenReservation';

function WaitlistPill({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  return entry.status === 'offered' ? (
    <Pill label={t('bookings.waitlist.offeredPill')} tone="brand" />
  ) : (
    <Pill label={t('bookings.waitlist.waitingPill', { position: entry.position })} tone="warning" />
  );
}

/** One of the member's own bookings or waitlist entries. */
export function BookingRow({ item }: { item: Booking | WaitlistEntry }): ReactNode {
  const openReservation = useOpenReservation();
  const formatSpan = useSpanFormatter();
  const isWaitlistEntry = 'position' in item;

  return (
    <Row
      title={item.sessionName}
      subtitle={`${formatSpan(item, item.timeZone)}\n${item.businessName}`}
      leading={<IconTile icon={SPORT_ICONS[item.sport]} />}
      trailing={item.status === 'confirmed' && <QrCode size={22} color={colors.muted} />}
      onPress={() => openReservation(item)}>
      {isWaitlistEntry ? (
        <WaitlistPill entry={item} />
      ) : (
        item.status !== 'confirmed' && <BookingStatusPill booking={item} />
      )}
    </Row>
  );
}
