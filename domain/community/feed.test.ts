import fc from 'fast-check';
import { getFeedSources, selectNewestPosts } from './feed';

test('merging the first pages of overlapping queries gives the first page of the whole feed', () => {
  const queryIndexes = [0, 1, 2];
  const queriesByPost = fc.array(fc.subarray(queryIndexes, { minLength: 1 }), { size: 'medium' });

  fc.assert(
    fc.property(queriesByPost, fc.integer({ min: 1, max: 20 }), (matchingQueries, limit) => {
      // Newest first, with three posts for each timestamp.
      const feed = matchingQueries.map((queries, index) => ({
        id: String(999 - index),
        createdAt: 999 - Math.floor(index / 3),
        queries,
      }));
      const pages = queryIndexes.flatMap((queryIndex) =>
        feed.filter((post) => post.queries.includes(queryIndex)).slice(0, limit)
      );

      expect(selectNewestPosts(pages, limit)).toEqual(feed.slice(0, limit));
    }),
    { seed: 1 }
  );
});

test('a group that the user has only asked to join is not a feed source', () => {
  const groupMembers = [
    { groupId: 'joined', groupVisibility: 'private', status: 'active' },
    { groupId: 'requested', groupVisibility: 'private', status: 'requested' },
  ];

  expect(getFeedSources([], groupMembers).privateGroupIds).toEqual(['joined']);
});
