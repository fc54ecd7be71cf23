import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, nameSchema, timestampSchema } from '@/domain/core/fields';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGE_COUNT = 4;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_CAPTION_LENGTH = 200;

const visibilitySchema = z.enum(['public', 'private']);

export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  groupId: idSchema.nullable(),
  /** Copied from the group, so that a query can prove to the rules that its results are public. */
  visibility: visibilitySchema,
  text: z.string().trim().max(MAX_POST_LENGTH),
  imageUrls: z.array(z.string()).max(MAX_POST_IMAGE_COUNT),
  likeCount: z.int().min(0),
  commentCount: z.int().min(0),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;
export const postCollection = defineCollection('posts', postSchema);

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  text: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;
export const commentCollection = defineCollection('comments', commentSchema);

const likeSchema = z.object({ id: idSchema, postId: idSchema, userId: idSchema });
export type Like = z.infer<typeof likeSchema>;
export const likeCollection = defineCollection('likes', likeSchema);

const followSchema = z.object({ id: idSchema, followerId: idSchema, followeeId: idSchema });
export type Follow = z.infer<typeof followSchema>;
export const followCollection = defineCollection('follows', followSchema);

export function buildFollow(followerId: string, followeeId: string): Follow {
  return { id: `${followerId}_${followeeId}`, followerId, followeeId };
}

export const captionSchema = z.string().trim().max(MAX_CAPTION_LENGTH);

const storySchema = z.object({
  id: idSchema,
  authorId: idSchema,
  imageUrl: z.string(),
  caption: captionSchema.nullable(),
  expiresAt: timestampSchema,
});
export type Story = z.infer<typeof storySchema>;
export const storyCollection = defineCollection('stories', storySchema);

export const groupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The result of `listSearchTerms` for `name`. */
  searchTerms: z.array(z.string()),
  description: z.string().trim().max(500),
  ownerId: idSchema,
  memberCount: z.int().min(1),
  /** Immutable, since posts and members hold copies. */
  visibility: visibilitySchema,
});
export type Group = z.infer<typeof groupSchema>;
export const groupCollection = defineCollection('groups', groupSchema);

const groupMemberSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  groupVisibility: visibilitySchema,
  userId: idSchema,
  status: z.enum(['requested', 'active']),
  createdAt: timestampSchema,
});
export type GroupMember = z.infer<typeof groupMemberSchema>;
export const groupMemberCollection = defineCollection('groupMembers', groupMemberSchema);

/** The ID is derived, so that the security rules can look up a member without a query. */
export function getGroupMemberId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'dangerous',
  'other',
] as const;

export const reportSchema = z.object({
  id: idSchema,
  targetType: z.literal('post'),
  targetId: idSchema,
  reporterId: idSchema,
  reason: z.enum(REPORT_REASONS),
  status: z.enum(['open', 'resolved']),
});
export type Report = z.infer<typeof reportSchema>;
export const reportCollection = defineCollection('reports', reportSchema);
