import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { GroupCreatorScreen } from './GroupCreatorScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';
import { JoinRequestsScreen } from './JoinRequestsScreen';
import { ModerationScreen } from './ModerationScreen';
import type { CommunityParams } from './params';
import { PeopleScreen } from './PeopleScreen';
import { PostComposerScreen } from './PostComposerScreen';
import { PostPhotoScreen } from './PostPhotoScreen';
import { PostScreen } from './PostScreen';
import { StoryCreatorScreen } from './StoryCreatorScreen';
import { StoryViewerScreen } from './StoryViewerScreen';

export const communityScreens: ScreenDefinitions<CommunityParams> = {
  PostComposer: { component: PostComposerScreen, path: 'community/new-post' },
  Post: { component: PostScreen, path: 'community/posts/:postId' },
  PostPhoto: { component: PostPhotoScreen, path: 'community/photos/:imageId' },
  People: { component: PeopleScreen, path: 'community/people' },
  StoryCreator: { component: StoryCreatorScreen, path: 'community/new-story' },
  StoryViewer: { component: StoryViewerScreen, path: 'community/stories/:storyId' },
  Groups: { component: GroupsScreen, path: 'community/groups' },
  GroupCreator: { component: GroupCreatorScreen, path: 'community/new-group' },
  Group: { component: GroupScreen, path: 'community/groups/:groupId' },
  JoinRequests: { component: JoinRequestsScreen, path: 'community/groups/:groupId/requests' },
  Moderation: { component: ModerationScreen, path: 'community/moderation' },
};
