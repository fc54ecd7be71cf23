import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ ratio, label }: ProgressBarProps): ReactNode {
  const percent = Math.round(clamp(ratio || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-track">
      <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
