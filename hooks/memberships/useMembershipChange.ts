import {
  changeClientMembershipContract,
  changeMyMembershipContract,
  type DeskChange,
  type MemberChange,
} from '@/domain/memberships/contracts';
import type { Membership } from '@/domain/memberships/schemas';
import { useCallable, type Action } from '@/hooks/core/useAction';

export type ChangeAction<Change> = Action<Change, null>;

export function useMemberChange({ id }: Membership): ChangeAction<MemberChange> {
  const action = useCallable(changeMyMembershipContract);
  return { ...action, run: (change) => action.run({ membershipId: id, change }) };
}

export function useDeskChange({ id, businessId }: Membership): ChangeAction<DeskChange> {
  const action = useCallable(changeClientMembershipContract);
  return { ...action, run: (change) => action.run({ businessId, membershipId: id, change }) };
}
