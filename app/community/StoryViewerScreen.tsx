import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/params';
import { DarkPage } from '@/components/community/DarkPage';
import { StoryHeader } from '@/components/community/StoryHeader';
import { StorySlide } from '@/components/community/StorySlide';
import { UnavailablePage } from '@/components/community/UnavailablePage';
import { useCloseScreen } from '@/components/community/useCloseScreen';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { useStories } from '@/hooks/community/useStories';
import { markStoryViewed } from '@/store/community';

export function StoryViewerScreen({ navigation, route }: ScreenProps<'StoryViewer'>): ReactNode {
  const { storyId } = route.params;
  const closeScreen = useCloseScreen();
  const stories = useStories();

  useEffect(() => markStoryViewed(storyId), [storyId]);

  if (!stories.data) {
    return (
      <Page>
        <LoadableView source={stories}>{() => null}</LoadableView>
      </Page>
    );
  }

  const index = stories.data.findIndex(({ id }) => id === storyId);
  const story = stories.data[index];
  if (!story) return <UnavailablePage subject="story" />;
  const previousStory = stories.data[index - 1];
  const nextStory = stories.data[index + 1];

  return (
    <DarkPage header={<StoryHeader story={story} onDeleted={closeScreen} />}>
      <StorySlide
        story={story}
        authorStories={stories.data.filter(({ authorId }) => authorId === story.authorId)}
        onPrevious={previousStory && (() => navigation.setParams({ storyId: previousStory.id }))}
        onNext={nextStory ? () => navigation.setParams({ storyId: nextStory.id }) : closeScreen}
      />
    </DarkPage>
  );
}
