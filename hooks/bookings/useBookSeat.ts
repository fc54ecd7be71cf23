import { chargeCard } from '@/api/bookings';
import { callFunction } from '@/api/core/callable';
import { bookSessionContract } from '@/domain/bookings/contracts';
import type { Booking } from '@/domain/bookings/schemas';
import type { ContractInput } from '@/domain/core/contract';
import { useAction, type Action } from '@/hooks/core/useAction';
import { submitReceipt, useBookingsStore } from '@/store/bookings';
import { createId } from '@/utility/createId';

export type BookingResult = 'confirmed' | 'refunded' | 'failed' | 'cancelled';

type SeatRequest = Omit<ContractInput<typeof bookSessionContract>, 'qrToken'>;

/** Resends the receipt of an earlier charge for `hold` instead of charging the card again. */
async function payForHold(hold: Booking): Promise<BookingResult> {
  const pendingReceipt = useBookingsStore.getState().pendingReceipts[hold.id];
  if (pendingReceipt) return submitReceipt(hold.id, pendingReceipt);

  const charge = await chargeCard(hold);
  return charge.status === 'succeeded' ? submitReceipt(hold.id, charge.receipt) : charge.status;
}

/** Books a seat, and takes the card payment if the server holds the seat for one. */
export function useBookSeat(): Action<SeatRequest, { bookingId: string; result: BookingResult }> {
  return useAction(async (request: SeatRequest) => {
    const booking = await callFunction(bookSessionContract, { ...request, qrToken: createId() });
    const result = booking.status === 'pending_payment' ? await payForHold(booking) : 'confirmed';
    return { bookingId: booking.id, result };
  });
}
