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
import { playSuccessHaptic } from '@/utility/haptics';
import { SeatActionButton } from './SeatActionButton';

interface CheckoutFooterProps {
  session: Session;
  target: SeatTarget;
  checkout: Checkout;
}

export function CheckoutFooter({ session, target, checkout }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookingRequest = useBookSeat();
  const [failure, setFailure] = useState<Exclude<BookingResult, 'confirmed'> | null>(null);
  const { seat, payWith, hasPendingReceipt } = checkout;
  const isPayable = payWith !== 'card' || checkout.acceptsCards;
  // A member who could not pay for a freed seat is not offered the waitlist.
  const isWaitlistBlocked = seat.kind === 'full' && !isPayable;

  function getBookLabel(): string {
    if (bookingRequest.isPending) return t('bookings.checkout.booking');
    if (!isPayable) return t('refusals.payments_unavailable');
    if (hasPendingReceipt) return t('bookings.checkout.finish');
    if (payWith === 'card') return t('bookings.checkout.pay', { amountCents: checkout.priceCents });
    return t(checkout.hasCost ? 'bookings.checkout.bookWithCredit' : 'bookings.checkout.book');
  }

  function clearFailures(): void {
    setFailure(null);
    bookingRequest.reset();
  }

  async function bookSeat(): Promise<void> {
    setFailure(null);
    const outcome = await bookingRequest.run({ businessId: session.businessId, target, payWith });
    if (!outcome.ok) return;

    const { bookingId, result } = outcome.data;
    if (result !== 'confirmed') {
      setFailure(result);
    } else if (navigation.isFocused()) {
      playSuccessHaptic();
      navigation.dispatch(StackActions.replace('BookingConfirmation', { bookingId }));
    }
  }

  return (
    <>
      <ErrorBanner error={seat.kind === 'booked' ? null : bookingRequest.error} />
      {failure !== null && (
        <Banner
          tone={failure === 'failed' ? 'brand' : 'warning'}
          message={t(`bookings.paymentResults.${failure}`)}
        />
      )}
      {(isBookable(seat) || isWaitlistBlocked || bookingRequest.isPending) && (
        <Button
          label={getBookLabel()}
          isLoading={bookingRequest.isPending}
          isDisabled={!isPayable && !bookingRequest.isPending}
          onPress={bookSeat}
        />
      )}
      {!bookingRequest.isPending && !hasPendingReceipt && !isWaitlistBlocked && (
        <SeatActionButton sessionId={session.id} seat={seat} onStart={clearFailures} />
      )}
    </>
  );
}
