import { groupBy, sortBy } from 'es-toolkit/array';
import { DAY_MS } from '@/domain/core/time';
import type { Story } from './schemas';

export const STORY_LIFETIME_MS = DAY_MS;

/**
 * Drops expired stories and orders the rest for viewing: the user's own, then each author's from
 * the most recently active. One author's stories run oldest first.
 */
export function orderStories(stories: Story[], userId: string, now: number): Story[] {
  const unexpiredStories = stories.filter((story) => story.expiresAt > now);
  const storiesByAuthor = groupBy(
    sortBy(unexpiredStories, ['expiresAt']),
    (story) => story.authorId
  );
  return sortBy(Object.entries(storiesByAuthor), [
    ([authorId]) => (authorId === userId ? 0 : 1),
    ([, authorStories]) => -Math.max(...authorStories.map((story) => story.expiresAt)),
  ]).flatMap(([, authorStories]) => authorStories);
}
