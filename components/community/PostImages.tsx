import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { StoredImage } from '@/components/images/StoredImage';
import { getImageId } from '@/domain/images/imageUrl';

/** Sizes are fixed, so that the feed does not move when an image arrives. */
function getCellClassName(index: number, imageCount: number): string {
  if (imageCount === 1) return 'aspect-[4/3] w-full';
  if (imageCount === 2) return 'aspect-square w-1/2';
  return imageCount === 3 && index === 0 ? 'aspect-video w-full' : 'aspect-[4/3] w-1/2';
}

export function PostImages({ imageUrls }: { imageUrls: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (imageUrls.length === 0) return null;

  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {imageUrls.map((imageUrl, index) => (
        <Pressable
          key={imageUrl}
          role="button"
          aria-label={t('images.photo', { position: index + 1, total: imageUrls.length })}
          onPress={() => navigation.navigate('PostPhoto', { imageId: getImageId(imageUrl) })}
          className={`p-0.5 active:opacity-70 ${getCellClassName(index, imageUrls.length)}`}>
          <StoredImage imageUrl={imageUrl} label="" className="flex-1 rounded-thumbnail" />
        </Pressable>
      ))}
    </View>
  );
}
