import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/params';
import { DarkPage } from '@/components/community/DarkPage';
import { StoryHeader } from '@/components/community/StoryHeader';
import { StorySlide } from '@/components/community/StorySlide';
import { UnavailablePage } from '@/components/community/UnavailablePage';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import type { Story } from '@/domain/community/schemas';
import { useStories } from '@/hooks/community/useStories';
import { markStoryViewed } from '@/store/community';

export function StoryViewerScreen({ navigation, route }: ScreenProps<'StoryViewer'>): ReactNode {
  const { storyId } = route.params;
  const closeScreen = useCloseScreen();
  const source = useStories();

  useEffect(() => markStoryViewed(storyId), [storyId]);

  function renderViewer(stories: Story[]): ReactNode {
    const index = stories.findIndex(({ id }) => id === storyId);
    const story = stories[index];
    if (!story) return <UnavailablePage subject="story" />;
    const previousStory = stories[index - 1];
    const nextStory = stories[index + 1];

    return (
      <DarkPage header={<StoryHeader story={story} onDeleted={closeScreen} />}>
        <StorySlide
          story={story}
          authorStories={stories.filter(({ authorId }) => authorId === story.authorId)}
          onPrevious={previousStory && (() => navigation.setParams({ storyId: previousStory.id }))}
          onNext={nextStory ? () => navigation.setParams({ storyId: nextStory.id }) : closeScreen}
        />
      </DarkPage>
    );
  }

  return (
    <LoadablePage title="" source={source}>
      {renderViewer}
    </LoadablePage>
  );
}
