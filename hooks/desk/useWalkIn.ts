import { useState } from 'react';
import { buildSessionBookingsQuery } from '@/api/desk';
import type { Booking } from '@/domain/bookings/schemas';
import { countAvailableSeats } from '@/domain/bookings/seats';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { bookWalkInContract } from '@/domain/desk/contracts';
import { useClub } from '@/hooks/business/useClub';
import type { Loadable } from '@/hooks/core/loadable';
import { useCallable, type ActionState } from '@/hooks/core/useAction';
import { useLiveDocument, useLiveQuery } from '@/hooks/core/useLiveData';
import { createId } from '@/utility/createId';
import { useWalkInPayment, type WalkInPayment } from './useWalkInPayment';

interface WalkIn extends ActionState {
  /** Null until one is chosen. */
  client: Loadable<Client> | null;
  session: Loadable<Session> | null;
  payment: Loadable<WalkInPayment | null>;
  /** The client has a paid booking for the session, so nothing is charged again. */
  isAlreadyBooked: boolean;
  isSessionFull: boolean;
  selectClient(client: Client | null): void;
  selectSession(session: Session | null): void;
  /** Null until everything is chosen. It resolves to null if the booking is refused. */
  bookSeat: (() => Promise<Booking | null>) | null;
}

export function useWalkIn(initial: { clientId?: string; sessionId?: string } = {}): WalkIn {
  const businessId = useClub().business.id;
  const bookWalkIn = useCallable(bookWalkInContract);
  const [clientId, setClientId] = useState(initial.clientId ?? null);
  const [sessionId, setSessionId] = useState(initial.sessionId ?? null);
  const [newRental, setNewRental] = useState<Session | null>(null);

  const client = useLiveDocument(clientCollection, clientId);
  const storedSession = useLiveDocument(sessionCollection, sessionId);
  const session = newRental ? { ...storedSession, data: newRental, error: null } : storedSession;
  const bookings = useLiveQuery(
    sessionId === null ? null : buildSessionBookingsQuery(businessId, [sessionId])
  );
  const payment = useWalkInPayment(client.data, session.data);

  async function bookSeat(): Promise<Booking | null> {
    if (!client.data || !session.data || !payment.data) return null;
    const { id, facilityId, startsAt } = session.data;
    const target = newRental && facilityId ? { facilityId, startsAt } : { sessionId: id };
    const outcome = await bookWalkIn.run({
      businessId,
      clientId: client.data.id,
      target,
      payWith: payment.data.payWith,
      qrToken: createId(),
    });
    return outcome.ok ? outcome.data : null;
  }

  const paidBookings = bookings.data?.filter(
    ({ status }) => status !== 'cancelled' && status !== 'pending_payment'
  );
  return {
    client: clientId === null ? null : client,
    session: sessionId === null && !newRental ? null : session,
    payment,
    isAlreadyBooked:
      !bookWalkIn.isPending &&
      Boolean(paidBookings?.some((booking) => booking.clientId === clientId)),
    isSessionFull:
      !bookWalkIn.isPending &&
      session.data !== undefined &&
      countAvailableSeats(session.data) === 0,
    isPending: bookWalkIn.isPending,
    error: bookWalkIn.error,
    bookSeat: payment.data ? bookSeat : null,
    selectClient(selectedClient) {
      bookWalkIn.reset();
      setClientId(selectedClient?.id ?? null);
    },
    selectSession(selectedSession) {
      const isNewRental = selectedSession !== null && isRental(selectedSession);
      bookWalkIn.reset();
      setNewRental(isNewRental ? selectedSession : null);
      setSessionId(isNewRental ? null : (selectedSession?.id ?? null));
    },
  };
}
