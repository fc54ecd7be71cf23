import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { RoutineForm } from '@/components/train/routines/RoutineForm';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { showToast } from '@/components/ui/Toast';
import { createPlanFromLog, truncateRoutineName } from '@/domain/train/routines';
import { routineCollection, workoutLogCollection, type Routine } from '@/domain/train/schemas';
import { getStarterPlan, STARTER_ROUTINE_IDS } from '@/domain/train/starterRoutines';
import { useLoadableRecord, useRecord } from '@/hooks/sync/useRecords';
import { getUsualRestSeconds } from '@/store/trainingSettings';
import { createId } from '@/utility/createId';

export function RoutineEditorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'RoutineEditor'>): ReactNode {
  const { t } = useTranslation();
  const [newRoutineId] = useState(createId);
  const storedRoutine = useLoadableRecord(routineCollection, params.routineId ?? newRoutineId);
  const sourceLog = useRecord(workoutLogCollection, params.logId);
  const starterId = STARTER_ROUTINE_IDS.find((id) => id === params.starterId);

  function getInitialContent(): Pick<Routine, 'name' | 'exercises'> {
    if (starterId) {
      return { name: t(`train.starters.${starterId}.name`), exercises: getStarterPlan(starterId) };
    }
    return {
      name: truncateRoutineName(sourceLog?.name ?? ''),
      exercises: sourceLog ? createPlanFromLog(sourceLog, getUsualRestSeconds) : [],
    };
  }

  function handleSaved(): void {
    showToast(t('train.routines.saved'));
    navigation.goBack();
  }

  if (params.routineId === undefined) {
    const routine = { id: newRoutineId, weekdays: [], ...getInitialContent() };
    return <RoutineForm title={t('train.routines.new')} routine={routine} onSaved={handleSaved} />;
  }
  const title = t('train.routines.edit');
  return (
    <LoadablePage title={title} source={storedRoutine}>
      {(routine) => (
        <RoutineForm key={routine.id} title={title} routine={routine} onSaved={handleSaved} />
      )}
    </LoadablePage>
  );
}
