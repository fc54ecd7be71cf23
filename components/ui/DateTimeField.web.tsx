import { useState, type ReactNode } from 'react';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { FieldFrame, getFieldBoxClassName } from './FieldFrame';

const DATE_LIMITS = { min: '1970-01-01', max: '2199-12-31' };

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate = DATE_LIMITS.min,
  maximumDate = DATE_LIMITS.max,
  ...frame
}: DateTimeFieldProps): ReactNode {
  // A half-typed or out-of-range value stays in the input, and never reaches `onChange`.
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChange(input: HTMLInputElement): void {
    setInvalidText(input.validity.valid ? null : input.value);
    if (input.validity.valid) onChange(input.value);
  }

  return (
    <FieldFrame {...frame}>
      <input
        required
        type={mode}
        aria-label={frame.label}
        value={invalidText ?? value ?? ''}
        {...(mode === 'date' && { min: minimumDate, max: maximumDate })}
        onChange={(event) => handleChange(event.target)}
        onBlur={() => setInvalidText(null)}
        className={`w-full min-w-0 font-medium text-input text-ink outline-none focus:border-ink ${getFieldBoxClassName(frame.error)}`}
      />
    </FieldFrame>
  );
}
