import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import type { PersonalRecord } from '@/domain/activity/historyIndex';
import { useExercises } from '@/hooks/train/useExercises';
import { RecordBadges } from './RecordBadges';

/** The records of one workout, with a row for each exercise. */
export function RecordList({ records }: { records: PersonalRecord[] }): ReactNode {
  const { getName } = useExercises();
  return uniq(records.map((record) => record.performance)).map((performance) => (
    <Row key={performance.exercise.exerciseId} title={getName(performance.exercise)}>
      <RecordBadges records={records.filter((record) => record.performance === performance)} />
    </Row>
  ));
}
