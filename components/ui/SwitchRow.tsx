import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-4 py-2.5 active:opacity-70">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="label" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-brand' : 'items-start bg-outline'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
