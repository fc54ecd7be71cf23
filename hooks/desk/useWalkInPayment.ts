import { useState } from 'react';
import type { Session } from '@/domain/catalogue/schemas';
import type { Client } from '@/domain/clients/schemas';
import { chooseMembership, type MembershipChoice } from '@/domain/memberships/chooseMembership';
import type { DeskPayment } from '@/domain/payments/schemas';
import { useClub } from '@/hooks/business/useClub';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useNow } from '@/hooks/core/useNow';
import { useClientLiveMemberships } from '@/hooks/memberships/useMemberships';

export interface WalkInPayment {
  priceCents: number;
  credit: MembershipChoice;
  payWith: DeskPayment;
  setPayWith(payWith: DeskPayment): void;
}

/** Determines how a client can pay at the desk. Its data is null until a session is chosen. */
export function useWalkInPayment(
  client: Client | undefined,
  session: Session | undefined
): Loadable<WalkInPayment | null> {
  const now = useNow();
  const memberships = useClientLiveMemberships(useClub().business.id, client?.id ?? null);
  const [preferredPayment, setPayWith] = useState<DeskPayment>('credit');

  return mapLoadable(memberships, (liveMemberships) => {
    if (!session) return null;
    const credit = chooseMembership(liveMemberships, session, now);
    const payment = preferredPayment === 'credit' && !credit.membership ? 'cash' : preferredPayment;
    const { priceCents } = session;
    return { priceCents, credit, payWith: priceCents === 0 ? 'free' : payment, setPayWith };
  });
}
