import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { WEEKDAYS } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

/** Selects ISO weekdays from one row. Its value is in ascending order. */
export function WeekdaysField({ value, onChange, ...frame }: FieldProps<number[]>): ReactNode {
  const { formatWeekday } = useFormatter();

  function renderWeekday(weekday: number): ReactNode {
    const isSelected = value.includes(weekday);
    const surface = isSelected ? 'border-brand bg-brandTint' : 'border-line bg-white';
    return (
      <Pressable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatWeekday(weekday, 'long')}
        onPress={() => onChange(xor(value, [weekday]).sort((first, second) => first - second))}
        className="flex-1 px-0.5 active:opacity-70">
        <View
          className={`min-h-11 items-center justify-center rounded-thumbnail border ${surface}`}>
          <Text
            variant="labelStrong"
            color={isSelected ? 'brand' : 'ink'}
            maxFontSizeMultiplier={1.2}>
            {formatWeekday(weekday, 'short')}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} className="-mx-0.5 flex-row">
        {WEEKDAYS.map(renderWeekday)}
      </View>
    </FieldFrame>
  );
}
