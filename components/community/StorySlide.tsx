import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { StoredImage } from '@/components/images/StoredImage';
import { ErrorBanner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { Story } from '@/domain/community/schemas';
import { useImageUri } from '@/hooks/images/useImageUri';

const DIRECTIONS = {
  previous: { icon: ChevronLeft, className: 'left-0 w-1/3 items-start' },
  next: { icon: ChevronRight, className: 'right-0 w-2/3 items-end' },
};

interface TapAreaProps {
  direction: keyof typeof DIRECTIONS;
  onPress(): void;
}

function TapArea({ direction, onPress }: TapAreaProps): ReactNode {
  const { t } = useTranslation();
  const { icon: DirectionIcon, className } = DIRECTIONS[direction];
  return (
    <Pressable
      role="button"
      aria-label={t(`community.stories.${direction}`)}
      onPress={onPress}
      className={`absolute bottom-0 top-0 justify-center px-2 active:opacity-60 ${className}`}>
      <View className="rounded-full bg-ink/60 p-1.5">
        <DirectionIcon size={20} color={colors.white} />
      </View>
    </Pressable>
  );
}

interface StorySlideProps {
  story: Story;
  /** Every story of the same author, in viewing order. */
  authorStories: Story[];
  onPrevious: (() => void) | undefined;
  onNext(): void;
}

export function StorySlide({
  story,
  authorStories,
  onPrevious,
  onNext,
}: StorySlideProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = authorStories.indexOf(story);
  const { error, reload } = useImageUri(story.imageUrl);
  return (
    <>
      <View className="flex-row gap-1 px-4 pb-3">
        {authorStories.map(({ id }, index) => (
          <View
            key={id}
            className={`h-1 flex-1 rounded-full ${index <= currentIndex ? 'bg-white' : 'bg-white/30'}`}
          />
        ))}
      </View>
      <View className="flex-1">
        <StoredImage
          imageUrl={story.imageUrl}
          label={t('images.photo', { position: currentIndex + 1, total: authorStories.length })}
          contentFit="contain"
          className="flex-1"
        />
        {onPrevious && <TapArea direction="previous" onPress={onPrevious} />}
        <TapArea direction="next" onPress={onNext} />
      </View>
      <View className="min-h-20 justify-center gap-3 px-6 py-4">
        <ErrorBanner error={error} onRetry={reload} />
        <Text color="white" className="text-center">
          {story.caption}
        </Text>
      </View>
    </>
  );
}
