import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TABULAR_DIGITS } from '@/components/ui/textStyles';
import { colors } from '@/components/ui/theme';
import { formatClock } from '@/domain/core/duration';
import { adjustRest, getRemainingSeconds, type RestTimer } from '@/domain/train/rest';
import { useIsForeground } from '@/hooks/core/useIsForeground';
import { useNextExerciseText } from '@/hooks/train/useRestAlert';
import { updateActiveWorkout } from '@/store/workout';

const RING_SIZE = 72;
const RING_UPDATE_INTERVAL_SECONDS = 0.25;
const ADJUSTMENT_SECONDS = 15;

function RestCountdown({ rest }: { rest: RestTimer }): ReactNode {
  const [initialSeconds] = useState(() => getRemainingSeconds(rest, Date.now()));
  return (
    <CountdownCircleTimer
      isPlaying
      size={RING_SIZE}
      strokeWidth={5}
      duration={rest.durationSeconds}
      initialRemainingTime={initialSeconds}
      updateInterval={RING_UPDATE_INTERVAL_SECONDS}
      colors={colors.brand as ColorFormat}
      trailColor={colors.muted as ColorFormat}>
      {({ remainingTime }) => (
        <Text
          role="timer"
          variant="section"
          color="white"
          allowFontScaling={false}
          style={TABULAR_DIGITS}>
          {formatClock(remainingTime)}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}

function adjustRunningRest(offsetSeconds: number): void {
  updateActiveWorkout(({ rest }) => ({
    rest: rest && adjustRest(rest, offsetSeconds, Date.now()),
  }));
}

export const RestTimerBar = memo(function RestTimerBar({ rest }: { rest: RestTimer }): ReactNode {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const nextExerciseText = useNextExerciseText();

  return (
    <View className="flex-row items-center gap-3 rounded-sheet bg-ink p-3">
      {/* The ring counts animation frames, so it restarts from the clock after a suspension. */}
      <RestCountdown key={`${rest.endsAt}/${isForeground}`} rest={rest} />
      <View className="flex-1 gap-2">
        <Text variant="label" color="white" numberOfLines={1}>
          {nextExerciseText}
        </Text>
        <View className="flex-row gap-1.5">
          <Button
            size="small"
            variant="onDark"
            label={`−${ADJUSTMENT_SECONDS}`}
            accessibilityLabel={t('train.rest.shorten', { seconds: ADJUSTMENT_SECONDS })}
            onPress={() => adjustRunningRest(-ADJUSTMENT_SECONDS)}
          />
          <Button
            size="small"
            variant="onDark"
            label={`+${ADJUSTMENT_SECONDS}`}
            accessibilityLabel={t('train.rest.extend', { seconds: ADJUSTMENT_SECONDS })}
            onPress={() => adjustRunningRest(ADJUSTMENT_SECONDS)}
          />
          <Button
            size="small"
            variant="onHero"
            label={t('train.rest.skip')}
            onPress={() => updateActiveWorkout(() => ({ rest: null }))}
            className="flex-1"
          />
        </View>
      </View>
    </View>
  );
});
