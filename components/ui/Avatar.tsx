import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const SIZES = {
  small: { frame: 'h-9 w-9', text: 'captionStrong' },
  medium: { frame: 'h-11 w-11', text: 'labelStrong' },
  large: { frame: 'h-20 w-20', text: 'title' },
} as const;

export interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: keyof typeof SIZES;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, imageUri, size = 'medium' }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-brandTint ${SIZES[size].frame}`}>
      <Text variant={SIZES[size].text} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          alt=""
          recyclingKey={name}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
