import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getDayOfMonth } from '@/domain/core/time';

interface DayMarkerProps {
  day: string;
  hasLog: boolean;
  isToday: boolean;
  isSelected?: boolean;
}

/** The number of a day, in a circle that is filled if the day has a log. */
export function DayMarker({ day, hasLog, isToday, isSelected = false }: DayMarkerProps): ReactNode {
  const restingFill = hasLog ? 'bg-brand' : 'bg-surface';
  return (
    <View className={`rounded-full border p-0.5 ${isToday ? 'border-ink' : 'border-transparent'}`}>
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isSelected ? 'bg-ink' : restingFill}`}>
        <Text
          variant="labelStrong"
          color={hasLog || isSelected ? 'white' : 'ink'}
          maxFontSizeMultiplier={1.2}>
          {getDayOfMonth(day)}
        </Text>
      </View>
    </View>
  );
}
