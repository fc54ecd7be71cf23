import type { Access } from '@/domain/core/contract';
import type { StaffMember } from '@/domain/staff/schemas';
import type { Ports } from './ports';

export interface Caller {
  userId: string;
  /** Lower case. Null unless the address is verified. */
  email: string | null;
}

export interface PublicContext extends Ports {
  functionName: string;
  ipAddress: string;
}

export interface CallerContext extends PublicContext {
  caller: Caller;
}

export interface StaffContext extends CallerContext {
  staff: StaffMember;
}

interface ContextByAccess {
  public: PublicContext;
  signedIn: CallerContext;
  moderator: CallerContext;
  instructor: StaffContext;
  manager: StaffContext;
  owner: StaffContext;
}

export type ContextFor<A extends Access> = ContextByAccess[A];
