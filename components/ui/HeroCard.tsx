import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroGradient } from './HeroGradient';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroCardProps {
  label: string;
  figure: string;
  caption?: string;
  /** A short trend or status at the top right. */
  badge?: string;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  children?: ReactNode;
}

const MAX_LARGE_FIGURE_LENGTH = 16;

export function HeroCard({
  label,
  figure,
  caption,
  badge,
  onPress,
  children,
}: HeroCardProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="gap-1 overflow-hidden rounded-control bg-brandDeep p-5">
      <HeroGradient />
      <View className="absolute -bottom-20 -right-12 h-48 w-48 rounded-full border-[28px] border-brandDeep/30" />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="labelStrong" color="white" className="shrink">
          {label}
        </Text>
        {badge ? (
          <View className="rounded-full bg-ink/30 px-2.5 py-1">
            <Text variant="captionStrong" color="white">
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'title' : 'hero'} color="white">
        {figure}
      </Text>
      {caption ? (
        <Text variant="label" color="white">
          {caption}
        </Text>
      ) : null}
      {children ? <View className="mt-3 gap-3">{children}</View> : null}
    </Touchable>
  );
}
