import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The heading and explanation at the top of a sign-in step. */
export function StepIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-2 py-2">
      <Text role="heading" variant="stat">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
