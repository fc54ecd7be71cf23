import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { colors, type Icon } from './theme';
import { Touchable } from './Touchable';

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon?: Icon;
  onPress?: () => void;
}

const MAX_LARGE_VALUE_LENGTH = 7;

/** Fills its share of a `flex-row gap-3` container. */
export function StatCard({
  label,
  value,
  caption,
  icon: StatIcon,
  onPress,
}: StatCardProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="flex-1 justify-between gap-1 rounded-sheet border border-line bg-white p-4">
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="label" color="muted" className="shrink">
          {label}
        </Text>
        {StatIcon && <StatIcon size={18} color={colors.brandText} />}
      </View>
      <View className="min-h-9 justify-center">
        <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'greeting' : 'stat'}>{value}</Text>
      </View>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
