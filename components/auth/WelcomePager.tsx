import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { BookArtwork, ProgressArtwork, TrainArtwork } from './WelcomeArtwork';

const SLIDES = [
  { name: 'train', Artwork: TrainArtwork },
  { name: 'book', Artwork: BookArtwork },
  { name: 'progress', Artwork: ProgressArtwork },
] as const;

export function WelcomePager(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View className="grow">
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / width))}>
        {SLIDES.map(({ name, Artwork }) => (
          <View key={name} className="grow" style={{ width }}>
            <View className="min-h-40 grow">
              <View className="absolute inset-0">
                <Artwork />
              </View>
            </View>
            <View className="w-full max-w-page gap-2 self-center px-6">
              <Text role="heading" variant="stat" color="white" className="text-center">
                {t(`auth.welcome.${name}.title`)}
              </Text>
              <Text color="white" className="text-center opacity-80">
                {t(`auth.welcome.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      <View role="tablist" className="flex-row justify-center">
        {SLIDES.map(({ name }, index) => (
          <Pressable
            key={name}
            role="tab"
            aria-selected={index === activeIndex}
            aria-label={t(`auth.welcome.${name}.title`)}
            onPress={() => scrollView.current?.scrollTo({ x: index * width })}
            className="h-11 w-11 items-center justify-center active:opacity-70">
            <View
              className={`h-1.5 w-9 rounded-full ${index === activeIndex ? 'bg-brand' : 'bg-muted'}`}
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
