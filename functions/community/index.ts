import type { SubjectFunctions } from '@/functions/core/subject';
import { retryPendingCascades } from './cascade';
import { answerJoinRequest, createGroup, joinGroup, leaveGroup } from './groups';
import { reportPost, reviewPost } from './moderation';
import { createPost, deletePost } from './posts';
import { addComment, deleteComment, setLike } from './reactions';
import { createStory, deleteStory, removeExpiredStories } from './stories';

export const communityFunctions: SubjectFunctions = {
  callables: [
    createPost,
    deletePost,
    setLike,
    addComment,
    deleteComment,
    reportPost,
    reviewPost,
    createStory,
    deleteStory,
    createGroup,
    joinGroup,
    leaveGroup,
    answerJoinRequest,
  ],
  jobs: [removeExpiredStories, retryPendingCascades],
};
