import { clientCollection } from '@/domain/clients/schemas';
import { deriveSchedule } from '@/domain/memberships/periods';
import { summarizePlans } from '@/domain/memberships/planSummary';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listLiveMemberships } from './credits';

export async function refreshPlanSummary(work: UnitOfWork, clientId: string): Promise<void> {
  const [client, memberships] = await Promise.all([
    work.find(clientCollection, clientId),
    listLiveMemberships(work, clientId),
  ]);
  if (client) work.update(clientCollection, clientId, summarizePlans(memberships));
}

/** An archived client must not have a renewing plan, since nobody would see who is being billed. */
export async function restoreClient(work: UnitOfWork, clientId: string): Promise<void> {
  const client = await work.find(clientCollection, clientId);
  if (client?.archived) work.update(clientCollection, clientId, { archived: false });
}

/** Applies `changes`, and updates what is derived from them: the schedule and the plan summary. */
export async function updateMembership(
  work: UnitOfWork,
  membershipId: string,
  changes: Partial<Omit<Membership, 'creditsLeft' | 'ledgerEntryCount'>>
): Promise<Membership> {
  const current = await work.get(membershipCollection, membershipId);
  const membership = work.save(membershipCollection, deriveSchedule({ ...current, ...changes }));
  await refreshPlanSummary(work, membership.clientId);
  return membership;
}
