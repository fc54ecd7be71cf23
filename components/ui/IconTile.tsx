import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Icon, type Tone } from './theme';

export function IconTile({
  icon: TileIcon,
  tone = 'brand',
}: {
  icon: Icon;
  tone?: Tone;
}): ReactNode {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-thumbnail ${TONES[tone].background}`}>
      <TileIcon size={20} color={TONES[tone].color} />
    </View>
  );
}
