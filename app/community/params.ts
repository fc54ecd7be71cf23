export type CommunityParams = {
  PostComposer: { groupId?: string } | undefined;
  Post: { postId: string };
  PostPhoto: { imageId: string };
  People: undefined;
  StoryCreator: undefined;
  StoryViewer: { storyId: string };
  Groups: undefined;
  GroupCreator: undefined;
  Group: { groupId: string };
  JoinRequests: { groupId: string };
  Moderation: undefined;
};
