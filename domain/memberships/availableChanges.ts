import type { DeskChange, MemberChange } from './contracts';
import { getRemainingPause } from './pauses';
import type { Membership } from './schemas';

export function isRenewable({ status, terms }: Membership): boolean {
  return status !== 'cancelled' && terms.interval !== null;
}

export function listMemberChanges(membership: Membership): MemberChange['kind'][] {
  if (!isRenewable(membership)) return [];
  return membership.cancelAtPeriodEnd ? ['undoCancel'] : ['changePlan', 'cancel'];
}

/** Lists what staff can do with a membership, apart from renewing it. */
export function listDeskChanges(membership: Membership, now: number): DeskChange['kind'][] {
  if (membership.status === 'cancelled') return [];
  if (membership.status === 'past_due') return ['changePlan', 'end'];

  const creditChanges = membership.creditsLeft === null ? [] : (['adjustCredits'] as const);
  const pauseChange = getRemainingPause(membership, now) ? 'resume' : 'pause';
  return [...creditChanges, pauseChange, ...listMemberChanges(membership), 'end'];
}
