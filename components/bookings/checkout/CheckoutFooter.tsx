import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { SeatTarget } from '@/domain/bookings/contracts';
import { isBookable } from '@/domain/bookings/seatState';
import type { Session } from '@/domain/catalogue/schemas';
import { useBookSeat, type BookingResult } from '@/hooks/bookings/useBookSeat';
import type { Checkout } from '@/hooks/bookings/useCheckout';
import { SeatActionButton } from './SeatActionButton';

interface CheckoutFooterProps {
  session: Session;
  target: SeatTarget;
  checkout: Checkout;
}

export function CheckoutFooter({ session, target, checkout }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const booking = useBookSeat();
  const [failure, setFailure] = useState<Exclude<BookingResult, 'confirmed'> | null>(null);
  const { seat, payWith, hasPendingReceipt } = checkout;
  const isPayable = payWith !== 'card' || checkout.acceptsCards;

  function getBookLabel(): string {
    if (booking.isPending) return t('bookings.checkout.booking');
    if (!isPayable) return t('refusals.payments_unavailable');
    if (hasPendingReceipt) return t('bookings.checkout.finish');
    if (payWith === 'card') return t('bookings.checkout.pay', { amountCents: checkout.priceCents });
    const spendsCredit = payWith === 'credit' && checkout.credit.membership?.creditsLeft !== null;
    return t(spendsCredit ? 'bookings.checkout.bookWithCredit' : 'bookings.checkout.book');
  }

  async function bookSeat(): Promise<void> {
    setFailure(null);
    const outcome = await booking.run({ businessId: session.businessId, target, payWith });
    if (!outcome.ok) return;

    const { bookingId, result } = outcome.data;
    if (result !== 'confirmed') {
      setFailure(result);
    } else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('BookingConfirmation', { bookingId }));
    }
  }

  return (
    <>
      <ErrorBanner error={seat.kind === 'booked' ? null : booking.error} />
      {failure !== null && (
        <Banner
          tone={failure === 'failed' ? 'brand' : 'warning'}
          message={t(`bookings.paymentResults.${failure}`)}
        />
      )}
      {(isBookable(seat) || booking.isPending) && (
        <Button
          label={getBookLabel()}
          isLoading={booking.isPending}
          isDisabled={!isPayable && !booking.isPending}
          onPress={bookSeat}
        />
      )}
      {!booking.isPending && !hasPendingReceipt && (
        <SeatActionButton sessionId={session.id} seat={seat} />
      )}
    </>
  );
}
