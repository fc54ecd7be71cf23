import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSet } from '@/components/train/formatSet';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import type { SuggestedRoutine } from '@/domain/coach/schemas';
import { routineCollection, type PlannedSet } from '@/domain/train/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useRecord } from '@/hooks/sync/useRecords';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { useExercises } from '@/hooks/train/useExercises';

interface SuggestedRoutineCardProps {
  /** Derived from the reply, so that saving on two devices makes one routine. */
  routineId: string;
  routine: SuggestedRoutine;
}

export function SuggestedRoutineCard({ routineId, routine }: SuggestedRoutineCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getName } = useExercises();
  const savedRoutine = useRecord(routineCollection, routineId);
  const saveRoutine = useSaveRecord(routineCollection);

  /** The sets of a suggested exercise are all equal. */
  function formatSets(sets: PlannedSet[]): string {
    const setCountText = t('train.setCount', { count: sets.length });
    return sets[0] ? `${setCountText} · ${formatSet(sets[0], formatter)}` : setCountText;
  }

  return (
    <View className="w-[92%] gap-2 rounded-control border border-line p-4">
      <Text variant="strong">{routine.name}</Text>
      <DividedList>
        {routine.exercises.map((exercise, index) => (
          <View key={index} className="py-2">
            <Text variant="labelStrong">{getName(exercise)}</Text>
            <Text variant="label" color="muted">
              {formatSets(exercise.sets)}
            </Text>
          </View>
        ))}
      </DividedList>
      <ErrorBanner error={saveRoutine.error} />
      {savedRoutine ? (
        <Button
          variant="tinted"
          size="small"
          icon={Check}
          label={t('coach.routine.open')}
          onPress={() => navigation.navigate('RoutineEditor', { routineId })}
        />
      ) : (
        <Button
          size="small"
          label={t('coach.routine.save')}
          isLoading={saveRoutine.isPending}
          onPress={() => saveRoutine.run({ ...routine, id: routineId, weekdays: [] })}
        />
      )}
    </View>
  );
}
