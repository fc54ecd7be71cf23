import { uniq } from 'es-toolkit/array';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { PersonalRecord } from '@/domain/activity/historyIndex';
import { toLocale } from '@/domain/core/locale';
import { getExerciseName } from '@/domain/train/catalogue';
import { RecordBadges } from './RecordBadges';

/** The records of one workout, with a row for each exercise. */
export function RecordList({ records }: { records: PersonalRecord[] }): ReactNode {
  const { i18n } = useTranslation();
  return uniq(records.map((record) => record.performance)).map((performance) => (
    <Row
      key={performance.exercise.exerciseId}
      title={getExerciseName(performance.exercise, toLocale(i18n.language))}
      leading={<IconTile icon={Trophy} tone="warning" />}>
      <RecordBadges records={records.filter((record) => record.performance === performance)} />
    </Row>
  ));
}
