import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema } from '@/domain/core/fields';
import { imageUploadSchema } from '@/domain/images/imageUrl';
import {
  captionSchema,
  commentSchema,
  groupSchema,
  MAX_POST_IMAGE_COUNT,
  postSchema,
  reportSchema,
} from './schemas';

export const createPostContract = defineContract({
  name: 'createPost',
  access: 'signedIn',
  input: postSchema
    .pick({ groupId: true, text: true })
    .extend({ requestId: idSchema, images: z.array(imageUploadSchema).max(MAX_POST_IMAGE_COUNT) })
    .refine(({ text, images }) => text !== '' || images.length > 0, { path: ['text'] }),
  output: z.object({ postId: idSchema }),
});

/** For the author, and for the owner of the post's group. */
export const deletePostContract = defineContract({
  name: 'deletePost',
  access: 'signedIn',
  input: z.object({ postId: idSchema }),
  output: z.null(),
});

export const setLikeContract = defineContract({
  name: 'setLike',
  access: 'signedIn',
  input: z.object({ postId: idSchema, isLiked: z.boolean() }),
  output: z.null(),
});

export const addCommentContract = defineContract({
  name: 'addComment',
  access: 'signedIn',
  input: commentSchema.pick({ postId: true, text: true }).extend({ requestId: idSchema }),
  output: z.object({ commentId: idSchema }),
});

export const deleteCommentContract = defineContract({
  name: 'deleteComment',
  access: 'signedIn',
  input: z.object({ commentId: idSchema }),
  output: z.null(),
});

export const reportPostContract = defineContract({
  name: 'reportPost',
  access: 'signedIn',
  input: reportSchema.pick({ reason: true }).extend({ postId: idSchema }),
  output: z.null(),
});

export const reviewPostContract = defineContract({
  name: 'reviewPost',
  access: 'moderator',
  input: z.object({
    requestId: idSchema,
    postId: idSchema,
    decision: z.enum(['restore', 'remove']),
  }),
  output: z.null(),
});

export const createStoryContract = defineContract({
  name: 'createStory',
  access: 'signedIn',
  input: z.object({ requestId: idSchema, image: imageUploadSchema, caption: captionSchema }),
  output: z.object({ storyId: idSchema }),
});

export const deleteStoryContract = defineContract({
  name: 'deleteStory',
  access: 'signedIn',
  input: z.object({ storyId: idSchema }),
  output: z.null(),
});

export const groupDetailsSchema = groupSchema.pick({
  name: true,
  description: true,
  visibility: true,
});

export const createGroupContract = defineContract({
  name: 'createGroup',
  access: 'signedIn',
  input: groupDetailsSchema.extend({ requestId: idSchema }),
  output: z.object({ groupId: idSchema }),
});

/** Joins a public group, or asks to join a private one. */
export const joinGroupContract = defineContract({
  name: 'joinGroup',
  access: 'signedIn',
  input: z.object({ groupId: idSchema }),
  output: z.null(),
});

/** Leaves a group, or withdraws the request to join it. */
export const leaveGroupContract = defineContract({
  name: 'leaveGroup',
  access: 'signedIn',
  input: z.object({ requestId: idSchema, groupId: idSchema }),
  output: z.null(),
});

export const answerJoinRequestContract = defineContract({
  name: 'answerJoinRequest',
  access: 'signedIn',
  input: z.object({
    requestId: idSchema,
    groupId: idSchema,
    userId: idSchema,
    isAccepted: z.boolean(),
  }),
  output: z.null(),
});
