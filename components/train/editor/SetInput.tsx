import { useState, type ReactNode } from 'react';
import { Input } from '@/components/ui/Input';
import { createDistanceCodec, createWeightCodec } from '@/components/ui/unitCodecs';
import { useParsedText, type NumberCodec } from '@/components/ui/useParsedText';
import { formatClock, maskClockText, parseClock } from '@/domain/core/duration';
import { parseDecimal } from '@/domain/core/numbers';
import type { UnitSystem } from '@/domain/core/units';
import type { SetField } from '@/domain/train/draft';
import { useFormatter } from '@/hooks/core/useFormatter';

interface SetInputProps {
  field: SetField;
  label: string;
  units: UnitSystem;
  value: number | null;
  /** Shown as the placeholder; it is what a blank field saves. */
  defaultValue: number | null;
  hasError: boolean;
  isHighlighted: boolean;
  onChange(value: number | null): void;
}

export function SetInput({
  field,
  label,
  units,
  value,
  defaultValue,
  hasError,
  isHighlighted,
  onChange,
}: SetInputProps): ReactNode {
  const formatter = useFormatter(units);
  const codecs: Record<SetField, NumberCodec> = {
    weightKg: createWeightCodec(units, formatter),
    reps: { parse: parseDecimal, format: formatter.formatEditableNumber },
    distanceKm: createDistanceCodec(units, formatter),
    seconds: { parse: parseClock, format: formatClock },
  };
  const { text, setText } = useParsedText(value, onChange, codecs[field]);
  const [isFocused, setIsFocused] = useState(false);

  const isClock = field === 'seconds';
  const blankPlaceholder = isClock ? '0:00' : '–';
  const hasDefault = defaultValue !== null && !Number.isNaN(defaultValue);
  const restingBorder = isFocused ? 'border-ink' : 'border-transparent';
  const border = hasError ? 'border-brand' : restingBorder;
  const background = isHighlighted ? 'bg-transparent' : 'bg-track';

  return (
    <Input
      aria-label={label}
      inputMode={isClock || field === 'reps' ? 'numeric' : 'decimal'}
      returnKeyType="done"
      selectTextOnFocus
      maxLength={8}
      maxFontSizeMultiplier={1.2}
      placeholder={hasDefault ? codecs[field].format(defaultValue) : blankPlaceholder}
      value={text}
      onChangeText={(typedText) => setText(isClock ? maskClockText(typedText) : typedText)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      className={`h-11 flex-1 rounded-thumbnail border p-0 text-center ${border} ${background}`}
    />
  );
}
