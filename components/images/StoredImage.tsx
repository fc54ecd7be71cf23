import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/components/ui/theme';
import { useImageUri } from '@/hooks/images/useImageUri';

interface StoredImageProps {
  /** A stored image's reference, or a picked image's data URL. */
  imageUrl: string;
  /** Read by screen readers. Empty for a decorative image. */
  label: string;
  /** Must set the size, such as `aspect-video rounded-control`. */
  className: string;
  contentFit?: 'cover' | 'contain';
}

export function StoredImage({
  imageUrl,
  label,
  className,
  contentFit = 'cover',
}: StoredImageProps): ReactNode {
  const { data: uri, error } = useImageUri(imageUrl);
  const background = contentFit === 'cover' ? 'bg-track' : '';
  return (
    <View className={`items-center justify-center overflow-hidden ${background} ${className}`}>
      {uri ? (
        // A disk cache would keep private images on the device after sign-out.
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!uri && !error && <ActivityIndicator aria-hidden color={colors.outline} />}
      {error && <ImageOff size={24} color={colors.outline} />}
    </View>
  );
}
