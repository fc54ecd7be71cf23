import { useIsFocused } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { LogDetails } from '@/components/activity/LogDetails';
import { LogMenu } from '@/components/activity/LogMenu';
import { useStartWorkout } from '@/components/train/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useLoadableRecord } from '@/hooks/sync/useRecords';

export function LogDetailScreen({ route, navigation }: ScreenProps<'LogDetail'>): ReactNode {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const source = useLoadableRecord(workoutLogCollection, route.params.logId);
  const log = source.data;
  // A screen that is closing after its log was deleted shows no error.
  const isClosing = !useIsFocused() && !log;
  const isActivity = log?.sets.length === 0;

  function repeatLog(template: WorkoutLog): void {
    if (isActivity) navigation.navigate('ActivityEditor', { templateLogId: template.id });
    else void startWorkout({ log: template });
  }

  return (
    <Page
      title={t(isActivity ? 'activity.log.activity' : 'activity.log.workout')}
      actions={log && <LogMenu log={log} />}
      footer={
        log && (
          <Button
            icon={Repeat}
            label={t(isActivity ? 'activity.log.repeatActivity' : 'activity.log.repeatWorkout')}
            onPress={() => repeatLog(log)}
          />
        )
      }>
      {!isClosing && (
        <LoadableView source={source}>{(data) => <LogDetails log={data} />}</LoadableView>
      )}
    </Page>
  );
}
