import { MAX_JOINED_GROUP_COUNT } from '@/domain/community/groups';
import {
  getGroupMemberId,
  groupCollection,
  groupMemberCollection,
  type Group,
  type GroupMember,
} from '@/domain/community/schemas';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { authorizeContribution, findGroupMember } from './access';
import { deleteGroupWithChildren } from './cascade';

/** Does not change `memberCount`. */
export async function addGroupMember(
  work: UnitOfWork,
  group: Group,
  userId: string,
  status: GroupMember['status']
): Promise<void> {
  await authorizeContribution(work, userId);
  const joinedGroups = await work.findWhere(groupMemberCollection, { userId });
  requireBelowLimit(joinedGroups.length, MAX_JOINED_GROUP_COUNT);
  work.save(groupMemberCollection, {
    id: getGroupMemberId(group.id, userId),
    groupId: group.id,
    groupVisibility: group.visibility,
    userId,
    status,
    createdAt: work.now,
  });
}

/** Returns the longest-standing member other than the owner. */
async function findSuccessorId(work: UnitOfWork, group: Group): Promise<string | null> {
  const oldestMembers = await work.query(groupMemberCollection, (members) =>
    members
      .where('groupId', '==', group.id)
      .where('status', '==', 'active')
      .orderBy('createdAt')
      .limit(2)
  );
  return oldestMembers.find((member) => member.userId !== group.ownerId)?.userId ?? null;
}

/** Removes a member or a request. The owner's group passes to a successor, or is deleted. */
export async function removeGroupMember(
  work: UnitOfWork,
  groupId: string,
  userId: string
): Promise<void> {
  const group = await work.find(groupCollection, groupId);
  const member = await findGroupMember(work, groupId, userId);
  if (!member) return;
  work.delete(groupMemberCollection, member.id);
  if (!group || member.status === 'requested') return;

  const ownerId = group.ownerId === userId ? await findSuccessorId(work, group) : group.ownerId;
  if (ownerId === null) deleteGroupWithChildren(work, groupId);
  else work.update(groupCollection, groupId, { ownerId, memberCount: group.memberCount - 1 });
}
