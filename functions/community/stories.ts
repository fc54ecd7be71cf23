import { createStoryContract, deleteStoryContract } from '@/domain/community/contracts';
import { storyCollection, type Story } from '@/domain/community/schemas';
import { STORY_LIFETIME_MS } from '@/domain/community/stories';
import { Refusal } from '@/domain/core/refusal';
import { processPartitions } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { createId, getCollection } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import type { Job } from '@/functions/core/job';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { deleteImages, storeImage } from '@/functions/images/imageStorage';
import { authorizeContribution } from './access';

export function removeStory(work: UnitOfWork, story: Story): void {
  work.delete(storyCollection, story.id);
  deleteImages(work, [story.imageUrl]);
}

export const createStory = defineCallable(createStoryContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const authorId = context.caller.userId;
    await authorizeContribution(work, authorId);

    const storyId = createId();
    const uploadTarget = { parentType: 'story', parentId: storyId, uploaderId: authorId } as const;
    work.save(storyCollection, {
      id: storyId,
      authorId,
      imageUrl: await storeImage(work, uploadTarget, input.image),
      caption: input.caption || null,
      expiresAt: work.now + STORY_LIFETIME_MS,
    });
    return { storyId };
  })
);

export const deleteStory = defineCallable(deleteStoryContract, ({ storyId }, context) =>
  runUnitOfWork(context, async (work) => {
    const story = await work.find(storyCollection, storyId);
    if (!story) return null;
    if (story.authorId !== context.caller.userId) throw new Refusal('forbidden');
    removeStory(work, story);
    return null;
  })
);

export const removeExpiredStories: Job = {
  name: 'removeExpiredStories',
  // The rules cannot hide an expired story from a listener, so this bounds how long it is listed.
  intervalMinutes: 1,
  run(ports) {
    const stories = getCollection(ports.db, storyCollection);
    const expiredStories = stories.where('expiresAt', '<=', ports.clock.now());
    return processPartitions(ports, expiredStories, 'id', (story) =>
      runUnitOfWork(ports, async (work) => removeStory(work, story))
    );
  },
};
