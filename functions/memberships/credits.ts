import { Refusal } from '@/domain/core/refusal';
import {
  chooseMembership,
  type CreditTarget,
  type MembershipChoice,
} from '@/domain/memberships/chooseMembership';
import {
  ledgerCollection,
  LIVE_MEMBERSHIP_STATUSES,
  membershipCollection,
  type LedgerEntry,
  type Membership,
} from '@/domain/memberships/schemas';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

type BookingReference = NonNullable<LedgerEntry['booking']>;

type BalanceChange = Pick<LedgerEntry, 'kind' | 'balance'> &
  Partial<Pick<LedgerEntry, 'booking' | 'reason'>>;

export function listLiveMemberships(work: UnitOfWork, clientId: string): Promise<Membership[]> {
  return work.findWhere(membershipCollection, { clientId, status: LIVE_MEMBERSHIP_STATUSES });
}

export async function findPayingMembership(
  work: UnitOfWork,
  clientId: string,
  session: CreditTarget
): Promise<MembershipChoice> {
  return chooseMembership(await listLiveMemberships(work, clientId), session, work.now);
}

/** The only way to change `creditsLeft`, so that the balance always equals the ledger. */
export async function setBalance(
  work: UnitOfWork,
  membershipId: string,
  { kind, balance, booking = null, reason = null }: BalanceChange
): Promise<Membership> {
  const membership = await work.get(membershipCollection, membershipId);
  const sequenceNumber = membership.ledgerEntryCount + 1;
  work.save(ledgerCollection, {
    id: createId(),
    membershipId,
    businessId: membership.businessId,
    clientId: membership.clientId,
    userId: membership.userId,
    sequenceNumber,
    kind,
    delta: (balance ?? 0) - (membership.creditsLeft ?? 0),
    balance,
    booking,
    reason,
    createdAt: work.now,
  });
  return work.update(membershipCollection, membershipId, {
    creditsLeft: balance,
    ledgerEntryCount: sequenceNumber,
  });
}

export async function expireCredits(work: UnitOfWork, membershipId: string): Promise<void> {
  const { creditsLeft } = await work.get(membershipCollection, membershipId);
  if (creditsLeft) await setBalance(work, membershipId, { kind: 'expiry', balance: 0 });
}

/** Spends one credit of a membership that `chooseMembership` selected, unless it is unlimited. */
export async function spendCredit(
  work: UnitOfWork,
  membershipId: string,
  booking: BookingReference
): Promise<void> {
  const { creditsLeft } = await work.get(membershipCollection, membershipId);
  if (creditsLeft === null) return;
  if (creditsLeft === 0) throw new Refusal('no_credits_left');
  await setBalance(work, membershipId, { kind: 'booking', balance: creditsLeft - 1, booking });
}

/** Returns one credit to the current balance. On an ended membership it expires at once. */
export async function returnCredit(
  work: UnitOfWork,
  membershipId: string,
  booking: BookingReference
): Promise<void> {
  const { creditsLeft, status } = await work.get(membershipCollection, membershipId);
  if (creditsLeft === null) return;
  await setBalance(work, membershipId, { kind: 'return', balance: creditsLeft + 1, booking });
  if (status === 'cancelled') await expireCredits(work, membershipId);
}
