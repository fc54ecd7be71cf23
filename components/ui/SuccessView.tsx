import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Text } from './Text';
import { colors } from './theme';

export function SuccessView({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <View className="items-center gap-2 py-6">
      <Animated.View entering={ZoomIn.duration(350)}>
        <View className="mb-3 rounded-full bg-successTint p-4">
          <View className="rounded-full bg-success p-5">
            <Check size={40} strokeWidth={3} color={colors.white} />
          </View>
        </View>
      </Animated.View>
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
