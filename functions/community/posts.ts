import { createPostContract, deletePostContract } from '@/domain/community/contracts';
import { groupCollection, postCollection, type Post } from '@/domain/community/schemas';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { storeImage } from '@/functions/images/imageStorage';
import { sendNotice } from '@/functions/notices/sendNotice';
import { authorizeContribution, findGroupMember } from './access';
import { deletePostWithChildren } from './cascade';

export const createPost = defineCallable(createPostContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const authorId = context.caller.userId;
    const { groupId, text } = input;
    await authorizeContribution(work, authorId);
    const member = groupId === null ? null : await findGroupMember(work, groupId, authorId);
    if (groupId !== null && member?.status !== 'active') throw new Refusal('not_group_member');

    const postId = createId();
    const uploadTarget = { parentType: 'post', parentId: postId, uploaderId: authorId } as const;
    const imageUrls: string[] = [];
    for (const image of input.images) imageUrls.push(await storeImage(work, uploadTarget, image));

    work.save(postCollection, {
      id: postId,
      authorId,
      groupId,
      visibility: member?.groupVisibility ?? 'public',
      text,
      imageUrls,
      likeCount: 0,
      commentCount: 0,
      hidden: false,
      createdAt: work.now,
    });
    return { postId };
  })
);

/** Deletes someone else's post, and tells its author. */
export function removePost(work: UnitOfWork, post: Post): void {
  deletePostWithChildren(work, post);
  sendNotice(work, { userId: post.authorId, type: 'post_removed', params: {}, target: null });
}

export const deletePost = defineCallable(deletePostContract, ({ postId }, context) =>
  runUnitOfWork(context, async (work) => {
    const post = await work.find(postCollection, postId);
    if (!post) return null;
    if (post.authorId === context.caller.userId) {
      deletePostWithChildren(work, post);
      return null;
    }

    const group = post.groupId === null ? null : await work.find(groupCollection, post.groupId);
    if (group?.ownerId !== context.caller.userId) throw new Refusal('forbidden');
    removePost(work, post);
    return null;
  })
);
