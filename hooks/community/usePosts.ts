import { buildCommentsQuery, buildFeedQueries, buildGroupPostsQuery } from '@/api/community';
import type { Observer, Unsubscribe } from '@/api/core/listeners';
import { watchQueries } from '@/api/core/watchQueries';
import { getFeedSources, selectNewestPosts, type FeedSources } from '@/domain/community/feed';
import type { Comment, Group, Post } from '@/domain/community/schemas';
import { combineLoadables, mapLoadable, type PagedLoadable } from '@/hooks/core/loadable';
import { useLivePagedQuery, usePagedSubscription } from '@/hooks/core/useLiveData';
import { useFeedAuthorIds } from './useFollows';
import { useOwnGroupMembers } from './useGroups';

const FEED_PAGE_SIZE = 15;

function watchFeed(sources: FeedSources, limit: number, observer: Observer<Post[]>): Unsubscribe {
  return watchQueries(buildFeedQueries(sources, limit), {
    onData: (posts) => observer.onData(selectNewestPosts(posts, limit)),
    onError: observer.onError,
  });
}

/** The posts of the user, of the people whom they follow and of their groups, newest first. */
export function useFeed(): PagedLoadable<Post> {
  const sources = mapLoadable(
    combineLoadables({ authorIds: useFeedAuthorIds(), groupMembers: useOwnGroupMembers() }),
    ({ authorIds, groupMembers }) => getFeedSources(authorIds, groupMembers)
  );
  const loadedSources = sources.data;
  const posts = usePagedSubscription<Post>(
    ['feed', loadedSources],
    FEED_PAGE_SIZE,
    loadedSources ? (limit, observer) => watchFeed(loadedSources, limit, observer) : null
  );
  const { error, reload } = combineLoadables({ sources, posts });
  return { ...posts, error, reload };
}

/** A null `group` disables the listener. */
export function useGroupPosts(group: Group | null): PagedLoadable<Post> {
  return useLivePagedQuery(group && { ...buildGroupPostsQuery(group), limit: FEED_PAGE_SIZE });
}

/** Newest first, so that the first page always includes a new comment. */
export function useComments(postId: string): PagedLoadable<Comment> {
  return useLivePagedQuery(buildCommentsQuery(postId));
}
