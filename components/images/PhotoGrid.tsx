import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useImagePicker, type ImagePicker } from '@/hooks/images/useImagePicker';
import { ImagePickerStatus } from './ImagePickerStatus';
import { StoredImage } from './StoredImage';

interface PhotoGridProps extends FieldProps<string[]> {
  maxCount: number;
}

function AddPhotoTile({ picker, maxCount }: { picker: ImagePicker; maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const { isPermissionDenied, isPending } = picker;
  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={isPermissionDenied || isPending}
      onPress={() => picker.openLibrary({ maxCount })}
      className="flex-1 items-center justify-center gap-2 rounded-control border border-dashed border-outline bg-surface active:opacity-70">
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <ImagePlus size={24} color={isPermissionDenied ? colors.outline : colors.brandText} />
      )}
      <Text variant="labelStrong" color={isPermissionDenied ? 'muted' : 'brand'}>
        {t('images.addPhoto')}
      </Text>
    </Pressable>
  );
}

/** A field of image URLs: references to stored images, and data URLs of newly picked ones. */
export function PhotoGrid({ value, onChange, maxCount, ...frame }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const picker = useImagePicker((dataUrls) => onChange([...value, ...dataUrls]));
  const isSinglePhoto = maxCount === 1;
  const cellClassName = isSinglePhoto ? 'aspect-square w-full p-1.5' : 'aspect-[4/3] w-1/2 p-1.5';

  return (
    <FieldFrame {...frame}>
      <View className="-mx-1.5 flex-row flex-wrap">
        {value.map((imageUrl, index) => (
          <View key={index} className={cellClassName}>
            <StoredImage
              imageUrl={imageUrl}
              label={t('images.photo', { position: index + 1, total: value.length })}
              contentFit={isSinglePhoto ? 'contain' : 'cover'}
              className="flex-1 rounded-control bg-track"
            />
            <View className="absolute right-3 top-3">
              <IconButton
                icon={X}
                variant="onDark"
                label={t('images.removePhoto', { position: index + 1 })}
                onPress={() => onChange(value.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          </View>
        ))}
        {value.length < maxCount && (
          <View className={cellClassName}>
            <AddPhotoTile picker={picker} maxCount={maxCount - value.length} />
          </View>
        )}
      </View>
      <ImagePickerStatus picker={picker} />
    </FieldFrame>
  );
}
