import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TABULAR_DIGITS } from '@/components/ui/textStyles';
import { colors } from '@/components/ui/theme';
import { formatClock } from '@/domain/core/duration';
import { SECOND_MS } from '@/domain/core/time';
import { getRemainingSeconds } from '@/domain/train/rest';
import { getElapsedSeconds, type ActiveWorkout } from '@/domain/train/workout';
import { useNow } from '@/hooks/core/useNow';
import { useRestAlert } from '@/hooks/train/useRestAlert';
import { useWorkoutStore } from '@/store/workout';

function ResumeButton({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND_MS);
  const { rest } = workout;
  const name = workout.name.trim() || t('train.workout.defaultName');
  const StatusIcon = rest ? Timer : Dumbbell;

  return (
    <View className="w-full max-w-page self-center px-2 py-2">
      <Pressable
        role="button"
        aria-label={t('train.workout.backTo', { name })}
        onPress={() => navigation.navigate('Workout')}
        className="min-h-12 flex-row items-center gap-3 rounded-control bg-ink px-4 active:opacity-80">
        <StatusIcon size={20} color={colors.white} />
        <Text variant="labelStrong" color="white" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Text variant="label" color="white" style={TABULAR_DIGITS}>
          {rest
            ? t('train.rest.duration', { time: formatClock(getRemainingSeconds(rest, now)) })
            : formatClock(getElapsedSeconds(workout.startedAt, now))}
        </Text>
        <ChevronUp size={20} color={colors.white} />
      </Pressable>
    </View>
  );
}

/** Stays mounted below every screen of the member workspace, so it also owns the rest alert. */
export function ActiveWorkoutBar(): ReactNode {
  useRestAlert();
  const isVisible = useIsFocused();
  const workout = useWorkoutStore((state) => (isVisible ? state.activeWorkout : null));
  return workout && <ResumeButton workout={workout} />;
}
