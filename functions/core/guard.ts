import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { Access } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { hasRole } from '@/domain/core/roles';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import type { Caller, ContextFor, PublicContext } from './context';
import { findDocument } from './documents';

const businessScopeSchema = z.object({ businessId: idSchema });

/** The one role guard: refuses a caller without `access`, or adds their identity to `context`. */
export async function authorizeRequest(
  access: Access,
  request: CallableRequest<unknown>,
  context: PublicContext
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
  const staffId = getStaffId(scope.data.businessId, uid);
  const staff = await findDocument(context.db, staffCollection, staffId);
  if (staff?.status !== 'active' || !hasRole(staff.role, access)) throw new Refusal('forbidden');
  return { ...context, caller, staff };
}
