import { requireProfile } from '@/functions/auth/requireProfile';
import {
  getGroupMemberId,
  groupMemberCollection,
  postCollection,
  type GroupMember,
  type Post,
} from '@/domain/community/schemas';
import { Refusal } from '@/domain/core/refusal';
import { DAY_MS } from '@/domain/core/time';
import { consumeRateLimit, type RateLimit } from '@/functions/core/rateLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Shared by posts, comments, stories, reports, new groups and joins. */
const CONTRIBUTION_LIMIT: RateLimit = {
  name: 'communityContribution',
  maxCount: 300,
  windowMs: DAY_MS,
};

export async function authorizeContribution(work: UnitOfWork, userId: string): Promise<void> {
  await requireProfile(work, userId);
  await consumeRateLimit(work, CONTRIBUTION_LIMIT, userId);
}

export function findGroupMember(
  work: UnitOfWork,
  groupId: string,
  userId: string
): Promise<GroupMember | null> {
  return work.find(groupMemberCollection, getGroupMemberId(groupId, userId));
}

/** Refuses with `not_found` a post that is hidden, or in a private group without `userId`. */
export async function getVisiblePost(
  work: UnitOfWork,
  postId: string,
  userId: string
): Promise<Post> {
  const post = await work.get(postCollection, postId);
  if (post.hidden) throw new Refusal('not_found');
  if (post.groupId !== null && post.visibility === 'private') {
    const member = await findGroupMember(work, post.groupId, userId);
    if (member?.status !== 'active') throw new Refusal('not_found');
  }
  return post;
}
