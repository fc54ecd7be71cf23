import { useState } from 'react';
import { buildBookingsQuery } from '@/api/bookings';
import type { Booking } from '@/domain/bookings/schemas';
import type { Client } from '@/domain/clients/schemas';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';

const PAGE_SIZE = 5;

/** Watches a client's bookings for a manager, split at the time when the screen opened. */
export function useClientBookings(
  client: Pick<Client, 'id' | 'businessId'>
): Record<'upcoming' | 'past', PagedLoadable<Booking>> {
  const [openedAt] = useState(Date.now);
  return {
    upcoming: useLivePagedQuery(buildBookingsQuery({ client }, 'after', openedAt, PAGE_SIZE)),
    past: useLivePagedQuery(buildBookingsQuery({ client }, 'before', openedAt, PAGE_SIZE)),
  };
}
