import type { ReactNode } from 'react';

export function NutritionSummary(): ReactNode {
  return null;
}
