import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/components/ui/theme';
import type { Booking } from '@/domain/bookings/schemas';
import { getBookingDisplayStatus, type BookingDisplayStatus } from '@/domain/bookings/seats';
import { useNow } from '@/hooks/core/useNow';

const STATUS_TONES: Record<BookingDisplayStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'success',
  checked_in: 'success',
  no_show: 'brand',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function BookingStatusPill({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const status = getBookingDisplayStatus(booking, useNow());
  return <Pill label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
