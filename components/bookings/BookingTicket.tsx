import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Booking } from '@/domain/bookings/schemas';
import { useSpanFormatter } from '@/hooks/bookings/useSpanFormatter';
import { BookingStatusPill } from './BookingStatusPill';

const QR_CODE_SIZE = 184;

/** Shows the QR code only while a booking is confirmed or checked in, and has not ended. */
export function BookingTicket({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const formatSpan = useSpanFormatter();
  const hasQrCode = ['confirmed', 'checked_in'].includes(booking.status) && now < booking.endsAt;

  return (
    <Card className="items-center">
      <BookingStatusPill booking={booking} />
      <View className="gap-0.5">
        <Text variant="greeting" className="text-center">
          {booking.sessionName}
        </Text>
        <Text variant="labelStrong" className="text-center">
          {formatSpan(booking, booking.timeZone)}
        </Text>
      </View>
      {hasQrCode && (
        <>
          <View accessible role="img" aria-label={t('bookings.detail.qrCode')} className="p-3">
            <QRCode
              value={booking.qrToken}
              size={QR_CODE_SIZE}
              color={colors.ink}
              backgroundColor={colors.white}
            />
          </View>
          {booking.status === 'confirmed' && (
            <Text variant="caption" color="muted" className="text-center">
              {t('bookings.detail.qrHint')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
