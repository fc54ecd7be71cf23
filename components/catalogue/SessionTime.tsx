import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { TimeSpan } from '@/domain/core/timeSpan';
import { useFormatter } from '@/hooks/core/useFormatter';

/** The start above the end, as the leading tile of a row. */
export function SessionTime({ span, timeZone }: { span: TimeSpan; timeZone: string }): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <View className="min-w-16 items-center rounded-thumbnail bg-surface px-1.5 py-2">
      <Text variant="labelStrong">{formatTime(span.startsAt, timeZone)}</Text>
      <Text variant="caption" color="muted">
        {formatTime(span.endsAt, timeZone)}
      </Text>
    </View>
  );
}
