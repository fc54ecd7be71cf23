import { buildFollowsQuery, buildPeopleSearchQuery } from '@/api/community';
import { deleteDocument, saveDocument } from '@/api/core/writes';
import type { User } from '@/domain/auth/schemas';
import { MAX_FOLLOW_COUNT } from '@/domain/community/feed';
import { buildFollow, followCollection } from '@/domain/community/schemas';
import { Refusal } from '@/domain/core/refusal';
import { useIdentity } from '@/hooks/auth/useAccount';
import { mapLoadable, type Loadable, type PagedLoadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { usePagedQuery } from '@/hooks/core/useFetchedData';
import { useLiveQuery } from '@/hooks/core/useLiveData';

export function useFolloweeIds(): Loadable<string[]> {
  const follows = useLiveQuery(buildFollowsQuery(useIdentity().userId));
  return mapLoadable(follows, (documents) => documents.map((follow) => follow.followeeId));
}

/** The user and the people whom they follow. */
export function useFeedAuthorIds(): Loadable<string[]> {
  const { userId } = useIdentity();
  return mapLoadable(useFolloweeIds(), (followeeIds) => [userId, ...followeeIds]);
}

export function useFollow(followeeId: string): {
  isFollowing: boolean;
  toggle: Action<void, void>;
} {
  const follow = buildFollow(useIdentity().userId, followeeId);
  const followeeIds = useFolloweeIds().data ?? [];
  const isFollowing = followeeIds.includes(followeeId);

  const toggle = useAction(async () => {
    if (isFollowing) return deleteDocument(followCollection, follow.id);
    if (followeeIds.length >= MAX_FOLLOW_COUNT) {
      throw new Refusal('limit_reached', { limit: MAX_FOLLOW_COUNT });
    }
    return saveDocument(followCollection, follow);
  });
  return { isFollowing, toggle };
}

/** Finds other people by the start of their name. Blank `searchText` disables the query. */
export function usePeopleSearch(searchText: string): PagedLoadable<User> {
  const { userId } = useIdentity();
  const people = usePagedQuery(searchText.trim() ? buildPeopleSearchQuery(searchText) : null);
  return { ...people, data: people.data?.filter((person) => person.id !== userId) };
}
