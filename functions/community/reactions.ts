import { requireProfile } from '@/functions/auth/requireProfile';
import {
  addCommentContract,
  deleteCommentContract,
  setLikeContract,
} from '@/domain/community/contracts';
import { commentCollection, likeCollection, postCollection } from '@/domain/community/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { createId, deriveId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { authorizeContribution, getVisiblePost } from './access';

// A like or comment and its counter change in one transaction, so the counter cannot drift.

async function adjustCounter(
  work: UnitOfWork,
  postId: string,
  counter: 'likeCount' | 'commentCount',
  delta: 1 | -1
): Promise<void> {
  const post = await work.find(postCollection, postId);
  if (post) work.update(postCollection, postId, { [counter]: post[counter] + delta });
}

export async function removeLike(work: UnitOfWork, likeId: string): Promise<void> {
  const like = await work.find(likeCollection, likeId);
  if (!like) return;
  work.delete(likeCollection, likeId);
  await adjustCounter(work, like.postId, 'likeCount', -1);
}

export async function removeComment(work: UnitOfWork, commentId: string): Promise<void> {
  const comment = await work.find(commentCollection, commentId);
  if (!comment) return;
  work.delete(commentCollection, commentId);
  await adjustCounter(work, comment.postId, 'commentCount', -1);
}

export const setLike = defineCallable(setLikeContract, ({ postId, isLiked }, context) =>
  runUnitOfWork(context, async (work) => {
    const { userId } = context.caller;
    const likeId = deriveId(postId, userId);
    if (!isLiked) {
      await removeLike(work, likeId);
      return null;
    }

    await requireProfile(work, userId);
    await getVisiblePost(work, postId, userId);
    if (await work.find(likeCollection, likeId)) return null;
    work.save(likeCollection, { id: likeId, postId, userId });
    await adjustCounter(work, postId, 'likeCount', 1);
    return null;
  })
);

export const addComment = defineCallable(
  addCommentContract,
  ({ requestId, postId, text }, context) =>
    runOnce(context, requestId, async (work) => {
      const authorId = context.caller.userId;
      await authorizeContribution(work, authorId);
      await getVisiblePost(work, postId, authorId);

      const commentId = createId();
      work.save(commentCollection, { id: commentId, postId, authorId, text, createdAt: work.now });
      await adjustCounter(work, postId, 'commentCount', 1);
      return { commentId };
    })
);

export const deleteComment = defineCallable(deleteCommentContract, ({ commentId }, context) =>
  runUnitOfWork(context, async (work) => {
    const comment = await work.find(commentCollection, commentId);
    if (comment && comment.authorId !== context.caller.userId) throw new Refusal('forbidden');
    await removeComment(work, commentId);
    return null;
  })
);
