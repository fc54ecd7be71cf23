import { orderStories } from './stories';

test('a story is hidden from the moment it expires', () => {
  const stories = [{ authorId: 'ana', expiresAt: 1000 }];

  expect(orderStories(stories, 'viewer', 999)).toEqual(stories);
  expect(orderStories(stories, 'viewer', 1000)).toEqual([]);
});

test('own stories come first, then each author by latest story, oldest story first', () => {
  const stories = [
    { id: 'ben', authorId: 'ben', expiresAt: 30 },
    { id: 'ana-new', authorId: 'ana', expiresAt: 40 },
    { id: 'ana-old', authorId: 'ana', expiresAt: 20 },
    { id: 'own', authorId: 'viewer', expiresAt: 10 },
  ];

  const storyIds = orderStories(stories, 'viewer', 0).map((story) => story.id);

  expect(storyIds).toEqual(['own', 'ana-old', 'ana-new', 'ben']);
});
