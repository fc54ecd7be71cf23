import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  DEFAULT_OPENING_TIMES,
  isOvernight,
  MAX_SPANS_PER_DAY,
  suggestNextSpan,
} from '@/domain/business/openingHours';
import type { OpeningSpan } from '@/domain/business/schemas';

interface SpanFieldsProps {
  span: OpeningSpan;
  onChange(span: OpeningSpan): void;
  onRemove?: () => void;
}

function SpanFields({ span, onChange, onRemove }: SpanFieldsProps): ReactNode {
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
      {onRemove && (
        <View className="pb-1.5">
          <IconButton
            icon={X}
            variant="muted"
            label={t('business.hours.remove')}
            onPress={onRemove}
          />
        </View>
      )}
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

  function replaceSpan(index: number, replacements: OpeningSpan[]): void {
    onChange([...spans.slice(0, index), ...replacements, ...spans.slice(index + 1)]);
  }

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
          onChange={(changedSpan) => replaceSpan(index, [changedSpan])}
          onRemove={spans.length > 1 ? () => replaceSpan(index, []) : undefined}
        />
      ))}
      {lastSpan && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            size="small"
            icon={Plus}
            label={t('business.hours.add')}
            isDisabled={spans.length >= MAX_SPANS_PER_DAY}
            onPress={() => onChange([...spans, suggestNextSpan(lastSpan)])}
          />
          <Button
            variant="tinted"
            size="small"
            icon={Copy}
            label={t('business.hours.copy')}
            onPress={onCopyToAllDays}
          />
        </View>
      )}
    </View>
  );
}
