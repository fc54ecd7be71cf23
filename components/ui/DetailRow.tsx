import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  color?: TextColor;
}

export function DetailRow({ label, value, color }: DetailRowProps): ReactNode {
  return (
    <View className="flex-row items-start justify-between gap-4 py-2.5">
      <Text variant="label" color="muted" className="max-w-[60%]">
        {label}
      </Text>
      <Text variant="labelStrong" color={color} className="min-w-0 flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
