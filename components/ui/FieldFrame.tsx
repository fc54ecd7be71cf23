import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The props that every field shares. `FormField` supplies `value`, `onChange` and `error`. */
export interface FieldProps<Value, ChangedValue = Value> extends FrameProps {
  value: Value;
  onChange(value: ChangedValue): void;
}

export function getFieldBoxClassName(error: string | undefined, isFocused = false): string {
  const restingBorder = isFocused ? 'border-ink' : 'border-outline';
  return `min-h-14 flex-row items-center gap-2 rounded-control border bg-white px-4 ${error ? 'border-brand' : restingBorder}`;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'brand' : 'muted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
