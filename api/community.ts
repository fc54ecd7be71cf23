import { chunk } from 'es-toolkit/array';
import { userCollection, type User } from '@/domain/auth/schemas';
import { MAX_FOLLOW_COUNT, type FeedSources } from '@/domain/community/feed';
import { MAX_JOINED_GROUP_COUNT } from '@/domain/community/groups';
import {
  commentCollection,
  followCollection,
  groupCollection,
  groupMemberCollection,
  likeCollection,
  postCollection,
  reportCollection,
  storyCollection,
  type Comment,
  type Follow,
  type Group,
  type GroupMember,
  type Like,
  type Post,
  type Report,
  type Story,
} from '@/domain/community/schemas';
import { MAX_DISJUNCTION_COUNT, MAX_RULE_LOOKUP_COUNT } from '@/domain/core/queryLimits';
import { normalizeText } from '@/domain/core/text';
import { runRequest } from './core/errors';
import type { QuerySpec } from './core/query';
import { getServices } from './core/services';

const STORY_QUERY_LIMIT = 100;

function buildPostQuery(
  visibility: Post['visibility'],
  field: 'authorId' | 'groupId',
  ids: string[]
): QuerySpec<Post> {
  return {
    collection: postCollection,
    where: [
      [field, 'in', ids],
      ['visibility', '==', visibility],
      ['hidden', '==', false],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function buildFeedQueries(sources: FeedSources, limit: number): QuerySpec<Post>[] {
  const authorChunks = chunk(sources.authorIds, MAX_DISJUNCTION_COUNT);
  const publicGroupChunks = chunk(sources.publicGroupIds, MAX_DISJUNCTION_COUNT);
  // The rules look up one member record for each private group.
  const privateGroupChunks = chunk(sources.privateGroupIds, MAX_RULE_LOOKUP_COUNT);
  return [
    ...authorChunks.map((ids) => buildPostQuery('public', 'authorId', ids)),
    ...publicGroupChunks.map((ids) => buildPostQuery('public', 'groupId', ids)),
    ...privateGroupChunks.map((ids) => buildPostQuery('private', 'groupId', ids)),
  ].map((spec) => ({ ...spec, limit }));
}

export function buildGroupPostsQuery(group: Group): QuerySpec<Post> {
  return buildPostQuery(group.visibility, 'groupId', [group.id]);
}

export function buildHiddenPostsQuery(): QuerySpec<Post> {
  return {
    collection: postCollection,
    where: [['hidden', '==', true]],
    orderBy: [['createdAt', 'asc']],
  };
}

/** Bounded, since a post accepts no more reports once it is hidden. */
export function buildOpenReportsQuery(postId: string): QuerySpec<Report> {
  return {
    collection: reportCollection,
    where: [
      ['targetId', '==', postId],
      ['status', '==', 'open'],
    ],
  };
}

export function buildCommentsQuery(postId: string): QuerySpec<Comment> {
  return {
    collection: commentCollection,
    where: [['postId', '==', postId]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function buildOwnLikeQuery(postId: string, userId: string): QuerySpec<Like> {
  return {
    collection: likeCollection,
    where: [
      ['postId', '==', postId],
      ['userId', '==', userId],
    ],
  };
}

export function buildStoryQueries(authorIds: string[]): QuerySpec<Story>[] {
  return chunk(authorIds, MAX_DISJUNCTION_COUNT).map((ids) => ({
    collection: storyCollection,
    where: [['authorId', 'in', ids]],
    orderBy: [['expiresAt', 'desc']],
    limit: STORY_QUERY_LIMIT,
  }));
}

export function buildFollowsQuery(userId: string): QuerySpec<Follow> {
  return {
    collection: followCollection,
    where: [['followerId', '==', userId]],
    limit: MAX_FOLLOW_COUNT,
  };
}

export function buildPeopleSearchQuery(searchText: string): QuerySpec<User> {
  const prefix = normalizeText(searchText);
  return {
    collection: userCollection,
    where: [
      ['searchName', '>=', prefix],
      ['searchName', '<=', `${prefix}\u{10FFFF}`],
    ],
    orderBy: [['searchName', 'asc']],
  };
}

/** Blank `searchText` lists every group. */
export function buildGroupSearchQuery(searchText: string): QuerySpec<Group> {
  const term = normalizeText(searchText);
  return {
    collection: groupCollection,
    where: term === '' ? [] : [['searchTerms', 'array-contains', term]],
    orderBy: [['memberCount', 'desc']],
  };
}

export function buildGroupQueries(groupIds: string[]): QuerySpec<Group>[] {
  return chunk(groupIds, MAX_DISJUNCTION_COUNT).map((ids) => ({
    collection: groupCollection,
    where: [['id', 'in', ids]],
  }));
}

export function buildOwnGroupMembersQuery(userId: string): QuerySpec<GroupMember> {
  return {
    collection: groupMemberCollection,
    where: [['userId', '==', userId]],
    limit: MAX_JOINED_GROUP_COUNT,
  };
}

export function buildJoinRequestsQuery(groupId: string): QuerySpec<GroupMember> {
  return {
    collection: groupMemberCollection,
    where: [
      ['groupId', '==', groupId],
      ['status', '==', 'requested'],
    ],
    orderBy: [['createdAt', 'asc']],
  };
}

export function fetchIsModerator(): Promise<boolean> {
  return runRequest('fetch token claims', async () => {
    const token = await getServices().firebase.auth.currentUser?.getIdTokenResult();
    return token?.claims.moderator === true;
  });
}
