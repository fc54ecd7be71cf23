import { buildStoryQueries } from '@/api/community';
import { watchQueries } from '@/api/core/watchQueries';
import type { Story } from '@/domain/community/schemas';
import { orderStories } from '@/domain/community/stories';
import { useIdentity } from '@/hooks/auth/useAccount';
import { combineLoadables, mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useNow } from '@/hooks/core/useNow';
import { useSubscription } from '@/hooks/core/useSubscription';
import { useFeedAuthorIds } from './useFollows';

/** The unexpired stories of the user and of the people whom they follow, in viewing order. */
export function useStories(): Loadable<Story[]> {
  const { userId } = useIdentity();
  const now = useNow();
  const authors = useFeedAuthorIds();
  const authorIds = authors.data;
  const stories = useSubscription<Story[]>(
    ['stories', authorIds],
    authorIds ? (observer) => watchQueries(buildStoryQueries(authorIds), observer) : null
  );
  return mapLoadable(combineLoadables({ authors, stories }), (data) =>
    orderStories(data.stories, userId, now)
  );
}
