import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_OPENING_TIMES, isOvernight, splitAtBreak } from '@/domain/business/openingHours';
import { MAX_SPANS_PER_DAY, type OpeningSpan } from '@/domain/business/schemas';

interface SpanFieldsProps {
  span: OpeningSpan;
  onChange(span: OpeningSpan): void;
}

function SpanFields({ span, onChange }: SpanFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-2">
      <DateTimeField
        mode="time"
        className="flex-1"
        label={t('business.hours.opens')}
        value={span.opensAt}
        onChange={(opensAt) => onChange({ ...span, opensAt })}
      />
      <DateTimeField
        mode="time"
        className="flex-1"
        label={t(isOvernight(span) ? 'business.hours.closesNextDay' : 'business.hours.closes')}
        value={span.closesAt}
        onChange={(closesAt) => onChange({ ...span, closesAt })}
      />
    </View>
  );
}

interface DayHoursEditorProps {
  weekday: number;
  spans: OpeningSpan[];
  onChange(spans: OpeningSpan[]): void;
  onCopyToAllDays(): void;
}

export function DayHoursEditor({
  weekday,
  spans,
  onChange,
  onCopyToAllDays,
}: DayHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const lastSpan = spans.at(-1);
  const previousSpan = spans.at(-2);
  const splitSpans = lastSpan && spans.length < MAX_SPANS_PER_DAY ? splitAtBreak(lastSpan) : null;
  const mergedSpan = previousSpan && lastSpan && { ...previousSpan, closesAt: lastSpan.closesAt };

  return (
    <View className="mb-3 gap-3 rounded-control bg-surface p-3 pt-1">
      <SwitchRow
        label={t('business.hours.open')}
        value={spans.length > 0}
        onChange={(isOpen) => onChange(isOpen ? [{ weekday, ...DEFAULT_OPENING_TIMES }] : [])}
      />
      {spans.map((span, index) => (
        <SpanFields
          key={index}
          span={span}
          onChange={(changed) => onChange(spans.map((other) => (other === span ? changed : other)))}
        />
      ))}
      {lastSpan && (
        <View className="flex-row flex-wrap gap-2">
          {splitSpans && (
            <Button
              variant="tinted"
              size="small"
              label={t('business.hours.addBreak')}
              onPress={() => onChange([...spans.slice(0, -1), ...splitSpans])}
            />
          )}
          {mergedSpan && (
            <Button
              variant="tinted"
              size="small"
              label={t('business.hours.removeBreak')}
              onPress={() => onChange([...spans.slice(0, -2), mergedSpan])}
            />
          )}
          <Button
            variant="tinted"
            size="small"
            label={t('business.hours.copy')}
            onPress={onCopyToAllDays}
          />
        </View>
      )}
    </View>
  );
}
