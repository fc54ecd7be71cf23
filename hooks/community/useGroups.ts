import {
  buildGroupQueries,
  buildGroupSearchQuery,
  buildJoinRequestsQuery,
  buildOwnGroupMembersQuery,
} from '@/api/community';
import { watchQueries } from '@/api/core/watchQueries';
import type { Group, GroupMember } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import {
  combineLoadables,
  mapLoadable,
  type Loadable,
  type PagedLoadable,
} from '@/hooks/core/loadable';
import { useLivePagedQuery, useLiveQuery } from '@/hooks/core/useLiveData';
import { useSubscription } from '@/hooks/core/useSubscription';

export type GroupStatus = GroupMember['status'] | 'none';

/** The user's member record in each group that they have joined or asked to join. */
export function useOwnGroupMembers(): Loadable<GroupMember[]> {
  return useLiveQuery(buildOwnGroupMembersQuery(useIdentity().userId));
}

export function useGroupStatus(groupId: string): Loadable<GroupStatus> {
  return mapLoadable(
    useOwnGroupMembers(),
    (members) => members.find((member) => member.groupId === groupId)?.status ?? 'none'
  );
}

export function useJoinedGroups(): Loadable<Group[]> {
  const members = useOwnGroupMembers();
  const groupIds = members.data
    ?.filter((member) => member.status === 'active')
    .map((member) => member.groupId);
  const groups = useSubscription<Group[]>(
    ['joinedGroups', groupIds],
    groupIds ? (observer) => watchQueries(buildGroupQueries(groupIds), observer) : null
  );
  return mapLoadable(combineLoadables({ members, groups }), (data) =>
    [...data.groups].sort((first, second) => first.name.localeCompare(second.name))
  );
}

export function useGroupSearch(searchText: string): PagedLoadable<Group> {
  return useLivePagedQuery(buildGroupSearchQuery(searchText));
}

/** Only the group's owner may read these. */
export function useJoinRequests(groupId: string): PagedLoadable<GroupMember> {
  return useLivePagedQuery(buildJoinRequestsQuery(groupId));
}
