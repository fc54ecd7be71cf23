import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { colors, type Icon } from './theme';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon: StateIcon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-brandTint">
        <StateIcon size={28} color={colors.brandText} />
      </View>
      <Text variant="section" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="tinted" size="small" className="mt-2" />}
    </View>
  );
}
