import type { ReactNode } from 'react';

export function ActiveWorkoutBar(): ReactNode {
  return null;
}
