import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePlanSize } from '@/components/train/describePlanSize';
import { useStartWorkout } from '@/components/train/useStartWorkout';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countDaysUntil, getWeekday, WEEKDAYS } from '@/domain/core/time';
import { isRoutineDue, type RoutineOverview } from '@/domain/train/dailyPlan';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';
import { useWorkoutStore } from '@/store/workout';
import { RoutineMenu } from './RoutineMenu';

interface RoutineCardProps {
  overview: RoutineOverview;
  today: string;
}

export function RoutineCard({ overview, today }: RoutineCardProps): ReactNode {
  const { routine, lastLog } = overview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatter();
  const { getName } = useExercises();
  const startWorkout = useStartWorkout();
  const isRunning = useWorkoutStore((state) => state.activeWorkout?.routineId === routine.id);
  const weekdays = WEEKDAYS.filter((weekday) => routine.weekdays.includes(weekday));
  const currentWeekday = getWeekday(today);

  return (
    <View role="group" aria-label={routine.name} className="rounded-control border border-line">
      <View className="flex-row items-start pr-1 pt-1">
        <Touchable
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
          className="flex-1 gap-1 pl-4 pt-2.5">
          <Text variant="section" numberOfLines={2}>
            {routine.name}
          </Text>
          <Text variant="label" color="muted" numberOfLines={2}>
            {routine.exercises.map(getName).join(', ')}
          </Text>
        </Touchable>
        <RoutineMenu key={routine.id} routine={routine} />
      </View>
      <View className="flex-row items-center gap-3 px-4 pb-4 pt-3">
        <View className="flex-1 gap-1.5">
          {weekdays.length > 0 && (
            <View className="flex-row flex-wrap gap-1">
              {weekdays.map((weekday) => (
                <Pill
                  key={weekday}
                  label={formatWeekday(weekday, 'short')}
                  tone={weekday === currentWeekday ? 'brand' : 'neutral'}
                />
              ))}
            </View>
          )}
          <Text variant="caption" color="muted">
            {lastLog
              ? t('train.routines.lastDone', {
                  count: Math.max(0, countDaysUntil(lastLog.date, today)),
                })
              : describePlanSize(routine.exercises)}
          </Text>
        </View>
        <Button
          size="small"
          variant={isRunning || isRoutineDue(overview, today) ? 'primary' : 'tinted'}
          icon={Play}
          label={t(isRunning ? 'train.resume' : 'train.start')}
          onPress={() => startWorkout({ routine })}
        />
      </View>
    </View>
  );
}
