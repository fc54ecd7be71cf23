import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import { canManageSession } from '@/domain/desk/attendance';
import type { StaffMember } from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Refuses an instructor who does not teach the session. */
export async function getManagedSession(
  work: UnitOfWork,
  staff: StaffMember,
  sessionId: string
): Promise<Session> {
  const session = await work.getInBusiness(sessionCollection, sessionId, staff.businessId);
  if (!canManageSession(staff, session)) throw new Refusal('not_your_session');
  return session;
}
