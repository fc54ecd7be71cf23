import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface PersonHeaderProps {
  name: string;
  subtitle: string | null;
  /** Pills below the subtitle. */
  children: ReactNode;
}

/** The top of a person's detail screen. */
export function PersonHeader({ name, subtitle, children }: PersonHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={name} size="large" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" aria-level={2} variant="greeting">
          {name}
        </Text>
        {subtitle ? (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        ) : null}
        <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>
      </View>
    </View>
  );
}
