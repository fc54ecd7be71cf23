import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { RoutineCard } from '@/components/train/routines/RoutineCard';
import { StarterRoutines } from '@/components/train/routines/StarterRoutines';
import { TrainShortcuts } from '@/components/train/TrainShortcuts';
import { useStartWorkout } from '@/components/train/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useToday } from '@/hooks/core/useNow';
import { useLoadableRecords } from '@/hooks/sync/useRecords';
import { useRoutineOverviews } from '@/hooks/train/useRoutines';

/** Starter routines stay on offer until a three-day split is complete. */
const STARTER_OFFER_LIMIT = 3;

export function TrainScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const startWorkout = useStartWorkout();
  const overviews = useRoutineOverviews();
  const hasNoHistory = useLoadableRecords(workoutLogCollection).data?.length === 0;
  const routineNames = overviews.data?.map(({ routine }) => routine.name);
  const newRoutineAction = {
    label: t('train.routines.new'),
    onPress: () => navigation.navigate('RoutineEditor'),
  };

  const header = (
    <>
      <SyncStatusBanner />
      <TrainShortcuts />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('train.workout.startEmpty')}
        onPress={startWorkout}
      />
      {Boolean(routineNames?.length) && (
        <View className="-mb-4">
          <Section title={t('train.routines.title')} link={newRoutineAction}>
            {null}
          </Section>
        </View>
      )}
    </>
  );

  const footer = (
    <>
      {hasNoHistory && (
        <Row
          leading={<IconTile icon={Import} tone="neutral" />}
          title={t('train.import.title')}
          subtitle={t('train.import.description')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      )}
      {routineNames && routineNames.length < STARTER_OFFER_LIMIT && (
        <StarterRoutines existingNames={routineNames} />
      )}
    </>
  );

  return (
    <Page title={t('common.tabs.Train')} layout="fill">
      <List
        source={overviews}
        header={header}
        footer={footer}
        renderItem={(overview) => <RoutineCard overview={overview} today={today} />}
        empty={{
          icon: ClipboardList,
          title: t('train.routines.emptyTitle'),
          message: t('train.routines.emptyMessage'),
          action: newRoutineAction,
        }}
      />
    </Page>
  );
}
