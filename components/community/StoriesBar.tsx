import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { ErrorBanner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Story } from '@/domain/community/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { usePerson } from '@/hooks/community/usePerson';
import { useStories } from '@/hooks/community/useStories';
import { useViewedStoryStore } from '@/store/community';

const RINGS = {
  add: 'border border-dashed border-outline bg-surface',
  unviewed: 'border-2 border-brand',
  viewed: 'border-2 border-line',
};

interface StoryButtonProps {
  ring: keyof typeof RINGS;
  caption: string;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  children: ReactNode;
}

function StoryButton({ ring, caption, label, onPress, children }: StoryButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-[72px] items-center gap-1 active:opacity-70">
      <View className={`h-14 w-14 items-center justify-center rounded-full ${RINGS[ring]}`}>
        {children}
      </View>
      <Text variant="caption" color={ring === 'unviewed' ? 'ink' : 'muted'} numberOfLines={1}>
        {caption}
      </Text>
    </Pressable>
  );
}

interface AuthorButtonProps {
  firstStory: Story;
  firstUnviewedStory: Story | undefined;
}

function AuthorButton({ firstStory, firstUnviewedStory }: AuthorButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const author = usePerson(firstStory.authorId);
  const isOwn = firstStory.authorId === useIdentity().userId;
  const [firstName = ''] = author.name.split(' ');
  const ring = firstUnviewedStory ? 'unviewed' : 'viewed';
  const storyId = (firstUnviewedStory ?? firstStory).id;

  return (
    <StoryButton
      ring={ring}
      caption={isOwn ? t('community.stories.you') : firstName}
      label={t(`community.stories.${ring}`, { name: author.name })}
      onPress={() => navigation.navigate('StoryViewer', { storyId })}>
      <UserAvatar {...author} />
    </StoryButton>
  );
}

/** Omits its own error while `hasFeedError`, since the feed below then reports the failure. */
export function StoriesBar({ hasFeedError }: { hasFeedError: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: stories = [], error, reload } = useStories();
  const viewedStoryIds = useViewedStoryStore((state) => state.storyIds);
  const unviewedStories = stories.filter((story) => !viewedStoryIds.includes(story.id));

  return (
    <>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="px-2"
        data={uniqBy(stories, (story) => story.authorId)}
        keyExtractor={(story) => story.authorId}
        renderItem={({ item }) => (
          <AuthorButton
            firstStory={item}
            firstUnviewedStory={unviewedStories.find((story) => story.authorId === item.authorId)}
          />
        )}
        ListHeaderComponent={
          <StoryButton
            ring="add"
            caption={t('community.stories.add')}
            label={t('community.stories.addLabel')}
            onPress={() => navigation.navigate('StoryCreator')}>
            <Plus size={22} color={colors.brandText} />
          </StoryButton>
        }
      />
      {!hasFeedError && <ErrorBanner error={error} onRetry={reload} />}
    </>
  );
}
