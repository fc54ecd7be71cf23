import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { Access } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { hasRole } from '@/domain/core/roles';
import { getStaffId, type StaffMember } from '@/domain/staff/schemas';
import type { Caller, ContextFor, PublicContext } from './context';

const businessScopeSchema = z.object({ businessId: idSchema });

/** The one role guard: refuses a caller without `access`, or adds their identity to `context`. */
export async function authorizeRequest(
  access: Access,
  request: CallableRequest<unknown>,
  context: PublicContext,
  findStaffMember: (staffId: string) => Promise<StaffMember | null>
): Promise<ContextFor<Access>> {
  if (access === 'public') return context;
  if (!request.auth) throw new Refusal('unauthenticated');

  const { uid, token } = request.auth;
  const verifiedEmail = token.email_verified ? token.email : undefined;
  const caller: Caller = { userId: uid, email: verifiedEmail?.toLowerCase() ?? null };
  if (access === 'signedIn') return { ...context, caller };

  if (access === 'moderator') {
    if (token.moderator !== true) throw new Refusal('forbidden');
    return { ...context, caller };
  }

  const scope = businessScopeSchema.safeParse(request.data);
  if (!scope.success) throw new Refusal('invalid_input', { field: 'businessId' });
  const staff = await findStaffMember(getStaffId(scope.data.businessId, uid));
  if (staff?.status !== 'active' || !hasRole(staff.role, access)) throw new Refusal('forbidden');
  return { ...context, caller, staff };
}
