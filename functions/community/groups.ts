import {
  answerJoinRequestContract,
  createGroupContract,
  joinGroupContract,
  leaveGroupContract,
} from '@/domain/community/contracts';
import { listSearchTerms } from '@/domain/community/groups';
import { groupCollection, groupMemberCollection, type Group } from '@/domain/community/schemas';
import type { NoticeType } from '@/domain/core/codes';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { createId, deriveId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { findGroupMember } from './access';
import { addGroupMember, removeGroupMember } from './groupMembers';

function sendGroupNotice(work: UnitOfWork, userId: string, type: NoticeType, group: Group): void {
  sendNotice(work, {
    id: deriveId(type, group.id, userId),
    userId,
    type,
    params: { groupName: group.name },
    target: { kind: 'group', id: group.id },
  });
}

export const createGroup = defineCallable(
  createGroupContract,
  ({ requestId, ...details }, context) =>
    runOnce(context, requestId, async (work) => {
      const group = work.save(groupCollection, {
        ...details,
        id: createId(),
        searchTerms: listSearchTerms(details.name),
        ownerId: context.caller.userId,
        memberCount: 1,
      });
      await addGroupMember(work, group, group.ownerId, 'active');
      return { groupId: group.id };
    })
);

export const joinGroup = defineCallable(joinGroupContract, ({ groupId }, context) =>
  runUnitOfWork(context, async (work) => {
    const { userId } = context.caller;
    const group = await work.get(groupCollection, groupId);
    if (await findGroupMember(work, groupId, userId)) return null;

    if (group.visibility === 'private') {
      await addGroupMember(work, group, userId, 'requested');
      sendGroupNotice(work, group.ownerId, 'group_join_requested', group);
    } else {
      await addGroupMember(work, group, userId, 'active');
      work.update(groupCollection, groupId, { memberCount: group.memberCount + 1 });
    }
    return null;
  })
);

export const leaveGroup = defineCallable(leaveGroupContract, ({ requestId, groupId }, context) =>
  runOnce(context, requestId, async (work) => {
    const member = await findGroupMember(work, groupId, context.caller.userId);
    if (!member) throw new Refusal('not_group_member');
    await removeGroupMember(work, groupId, member.userId);
    return null;
  })
);

export const answerJoinRequest = defineCallable(answerJoinRequestContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const group = await work.get(groupCollection, input.groupId);
    if (group.ownerId !== context.caller.userId) throw new Refusal('forbidden');
    const member = await findGroupMember(work, group.id, input.userId);
    if (member?.status !== 'requested') throw new Refusal('not_found');

    if (input.isAccepted) {
      work.update(groupMemberCollection, member.id, { status: 'active' });
      work.update(groupCollection, group.id, { memberCount: group.memberCount + 1 });
      sendGroupNotice(work, member.userId, 'group_join_accepted', group);
    } else {
      work.delete(groupMemberCollection, member.id);
    }
    return null;
  })
);
