import type { ReactNode } from 'react';

export function WeekSummary(): ReactNode {
  return null;
}
