import type { ReactNode } from 'react';

export function CoachTip(): ReactNode {
  return null;
}
