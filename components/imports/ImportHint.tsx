import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Icon } from '@/components/ui/theme';

interface ImportHintProps {
  icon: Icon;
  title: string;
  text: string;
}

/** Has no border, since a bordered row looks pressable. */
export function ImportHint({ icon, title, text }: ImportHintProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="label" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}
