import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TONES, type Icon, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Pill({ label, tone = 'neutral', icon: PillIcon }: PillProps): ReactNode {
  const { background, text, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${background}`}>
      {PillIcon && <PillIcon size={12} color={color} />}
      <Text variant="captionStrong" color={text} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
