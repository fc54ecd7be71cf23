import { mapValues } from 'es-toolkit/object';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  HOUR_SECONDS,
  MINUTE_SECONDS,
  splitDuration,
  type DurationParts,
} from '@/domain/core/duration';
import { parseDecimal } from '@/domain/core/numbers';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';
import { Input } from './Input';
import { Text } from './Text';

type PartName = keyof DurationParts;
type PartTexts = Record<PartName, string>;

const PARTS = [
  { name: 'hours', symbol: 'h', unitSeconds: HOUR_SECONDS },
  { name: 'minutes', symbol: 'min', unitSeconds: MINUTE_SECONDS },
  { name: 'seconds', symbol: 's', unitSeconds: 1 },
] as const;

const BLANK_TEXTS: PartTexts = { hours: '', minutes: '', seconds: '' };

function parseParts(texts: PartTexts): number | null {
  if (PARTS.every(({ name }) => texts[name].trim() === '')) return null;
  let totalSeconds = 0;
  for (const { name, unitSeconds } of PARTS) {
    const amount = parseDecimal(texts[name]) ?? 0;
    if (amount < 0) return NaN;
    totalSeconds += amount * unitSeconds;
  }
  return Math.round(totalSeconds);
}

function formatParts(totalSeconds: number | null): PartTexts {
  if (!totalSeconds) return BLANK_TEXTS;
  return mapValues(splitDuration(totalSeconds), (amount) => (amount === 0 ? '' : String(amount)));
}

/** Hours, minutes and seconds. Its value is seconds: null when blank, NaN when unreadable. */
export function DurationField({
  value = null,
  onChange,
  ...frame
}: FieldProps<number | null | undefined, number | null>): ReactNode {
  const { t } = useTranslation();
  const [typedTexts, setTypedTexts] = useState(BLANK_TEXTS);
  const [focusedPart, setFocusedPart] = useState<PartName | null>(null);
  // "90" minutes stays as typed until the value changes from outside.
  const texts = Object.is(parseParts(typedTexts), value) ? typedTexts : formatParts(value);

  function setPartText(name: PartName, text: string): void {
    const nextTexts = { ...texts, [name]: text };
    setTypedTexts(nextTexts);
    onChange(parseParts(nextTexts));
  }

  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} className="flex-row gap-2">
        {PARTS.map(({ name, symbol }) => (
          <View
            key={name}
            className={`flex-1 ${getFieldBoxClassName(frame.error, focusedPart === name)}`}>
            <Input
              aria-label={t(`train.durationParts.${name}`)}
              inputMode="numeric"
              placeholder="0"
              maxLength={4}
              selectTextOnFocus
              value={texts[name]}
              onChangeText={(text) => setPartText(name, text)}
              onFocus={() => setFocusedPart(name)}
              onBlur={() => setFocusedPart(null)}
              className="flex-1 self-stretch"
            />
            <Text variant="label" color="muted">
              {symbol}
            </Text>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
