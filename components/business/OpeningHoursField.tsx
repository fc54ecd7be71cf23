import { upperFirst } from 'es-toolkit/string';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DividedList } from '@/components/ui/DividedList';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { listOverlappingSpans, listWeekdaySpans } from '@/domain/business/openingHours';
import type { OpeningSpan } from '@/domain/business/schemas';
import { WEEKDAYS } from '@/domain/core/time';
import { useFormatter } from '@/hooks/core/useFormatter';
import type { BusinessFieldsProps } from './businessForm';
import { DayHoursEditor } from './DayHoursEditor';
import { describeHours } from './describeHours';

export function OpeningHoursField({ form: { control } }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'openingHours' });
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);
  const overlappingWeekdays = listOverlappingSpans(field.value).map((span) => span.weekday);

  function copyToAllDays(spans: OpeningSpan[]): void {
    field.onChange(WEEKDAYS.flatMap((weekday) => spans.map((span) => ({ ...span, weekday }))));
    setExpandedWeekday(null);
  }

  function renderWeekday(weekday: number): ReactNode {
    // Not sorted, so that a span keeps its position while its times are edited.
    const spans = field.value.filter((span) => span.weekday === weekday);
    const otherSpans = field.value.filter((span) => span.weekday !== weekday);
    const isExpanded = weekday === expandedWeekday;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
      <View key={weekday}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setExpandedWeekday(isExpanded ? null : weekday)}
          className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-70">
          <Text variant="strong" className="flex-1">
            {upperFirst(formatWeekday(weekday, 'long'))}
          </Text>
          <Text
            variant="label"
            color={overlappingWeekdays.includes(weekday) ? 'brand' : 'muted'}
            className="text-right">
            {describeHours(listWeekdaySpans(field.value, weekday))}
          </Text>
          <Chevron size={18} color={colors.muted} />
        </Pressable>
        {isExpanded && (
          <DayHoursEditor
            weekday={weekday}
            spans={spans}
            onChange={(changedSpans) => field.onChange([...otherSpans, ...changedSpans])}
            onCopyToAllDays={() => copyToAllDays(spans)}
          />
        )}
      </View>
    );
  }

  return (
    <FieldFrame label={t('business.hours.hint')} error={fieldState.error?.message}>
      <DividedList>{WEEKDAYS.map(renderWeekday)}</DividedList>
    </FieldFrame>
  );
}
