import { useState } from 'react';
import {
  buildClientMembershipsQuery,
  buildLedgerQuery,
  buildLiveMembershipsQuery,
  buildUpcomingBookingsQuery,
  buildUserMembershipsQuery,
} from '@/api/memberships';
import type { Booking } from '@/domain/bookings/schemas';
import type { Client } from '@/domain/clients/schemas';
import type { LedgerEntry, Membership } from '@/domain/memberships/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import type { Loadable, PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery, useLiveQuery } from '@/hooks/core/useLiveData';

export function useMyMemberships(): PagedLoadable<Membership> {
  return useLivePagedQuery(buildUserMembershipsQuery(useIdentity().userId));
}

/** Watches the user's active and overdue memberships at a business. Null disables it. */
export function useMyMembershipsAt(businessId: string | null): Loadable<Membership[]> {
  const { userId } = useIdentity();
  return useLiveQuery(
    businessId === null ? null : buildLiveMembershipsQuery(businessId, 'userId', userId)
  );
}

export function useClientMemberships(client: Client): Loadable<Membership[]> {
  return useLiveQuery(buildClientMembershipsQuery(client.businessId, client.id));
}

/** Watches a client's active and overdue memberships, for a manager. Null disables it. */
export function useClientLiveMemberships(
  businessId: string,
  clientId: string | null
): Loadable<Membership[]> {
  return useLiveQuery(
    clientId === null ? null : buildLiveMembershipsQuery(businessId, 'clientId', clientId)
  );
}

export function useLedger(membership: Membership): PagedLoadable<LedgerEntry> {
  return useLivePagedQuery(buildLedgerQuery(membership, useIdentity().userId));
}

/** Watches the upcoming bookings that the membership's credits paid for. */
export function useCreditBookings(membership: Membership): Loadable<Booking[]> {
  const [mountedAt] = useState(Date.now);
  return useLiveQuery(buildUpcomingBookingsQuery(membership, useIdentity().userId, mountedAt));
}
