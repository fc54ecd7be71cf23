import type { ReactNode } from 'react';

export function TodayRoutineCard(): ReactNode {
  return null;
}
