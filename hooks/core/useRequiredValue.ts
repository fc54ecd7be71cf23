import { useState } from 'react';

/**
 * Returns `value`, which must exist on the first render. It keeps the last value after that,
 * because a closing screen or sheet renders once more after its data is gone.
 */
export function useRequiredValue<T>(value: T | null | undefined, name: string): T {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);

  const requiredValue = value ?? lastValue;
  if (!requiredValue) throw new Error(`This component requires ${name}, which is not set`);
  return requiredValue;
}
