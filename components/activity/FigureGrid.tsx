import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Labelled figures of equal weight, in two columns. */
export function FigureGrid({ figures }: { figures: { label: string; text: string }[] }): ReactNode {
  if (figures.length === 0) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3">
        {figures.map(({ label, text }) => (
          <View key={label} accessible className="w-1/2 pr-2">
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant="greeting">{text}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
