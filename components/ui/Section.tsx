import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Pill } from './Pill';
import { Text } from './Text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress(): void };
  children: ReactNode;
}

export function SectionTitle({
  title,
  className,
}: {
  title: string;
  className?: string;
}): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" className={className}>
      {title}
    </Text>
  );
}

export function Section({ title, link, children }: SectionProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <SectionTitle title={title} className="shrink" />
        {link && (
          <Pressable
            role="button"
            onPress={() => link.onPress()}
            className="min-h-11 min-w-11 justify-center active:opacity-70">
            <Pill label={link.label} tone="brand" />
          </Pressable>
        )}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
