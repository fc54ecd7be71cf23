import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Tells the operator of a misconfigured build which setting is missing. */
export function StartupErrorScreen({ error }: { error: unknown }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-white p-6">
      <Text role="alert">{error instanceof Error ? error.message : String(error)}</Text>
    </View>
  );
}
