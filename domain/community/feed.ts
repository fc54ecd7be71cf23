import { orderBy, uniqBy } from 'es-toolkit/array';
import type { GroupMember, Post } from './schemas';

/** Bounds the number of queries in one feed. */
export const MAX_FOLLOW_COUNT = 300;

export interface FeedSources {
  authorIds: string[];
  publicGroupIds: string[];
  privateGroupIds: string[];
}

export function getFeedSources(authorIds: string[], groupMembers: GroupMember[]): FeedSources {
  function listGroupIds(visibility: GroupMember['groupVisibility']): string[] {
    return groupMembers
      .filter((member) => member.status === 'active' && member.groupVisibility === visibility)
      .map((member) => member.groupId);
  }

  return {
    authorIds,
    publicGroupIds: listGroupIds('public'),
    privateGroupIds: listGroupIds('private'),
  };
}

/**
 * Merges the results of queries that each returned their newest `limit` posts. Ties are ordered
 * by ID, as Firestore orders them, so that the result has no gap.
 */
export function selectNewestPosts(posts: Post[], limit: number): Post[] {
  const uniquePosts = uniqBy(posts, (post) => post.id);
  return orderBy(uniquePosts, ['createdAt', 'id'], ['desc', 'desc']).slice(0, limit);
}
