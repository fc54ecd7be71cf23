import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { WeightEntry } from '@/domain/nutrition/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';

const MIN_VISIBLE_CHANGE_KG = 0.01;

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
  onPress(): void;
}

export function WeightRow({ entry, previousEntry = entry, onPress }: WeightRowProps): ReactNode {
  const { formatDate, formatWeight } = useFormatter();
  const changeKg = Math.abs(entry.kg - previousEntry.kg);
  const sign = entry.kg > previousEntry.kg ? '+' : '−';

  return (
    <Row
      title={formatWeight(entry.kg)}
      subtitle={formatDate(entry.date)}
      trailing={
        changeKg >= MIN_VISIBLE_CHANGE_KG && <Pill label={`${sign}${formatWeight(changeKg)}`} />
      }
      onPress={onPress}
    />
  );
}
