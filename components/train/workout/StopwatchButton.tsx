import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSetName } from '@/components/train/editor/setTexts';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TABULAR_DIGITS } from '@/components/ui/textStyles';
import { formatClock } from '@/domain/core/duration';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { getElapsedSeconds } from '@/domain/train/workout';
import { useNow } from '@/hooks/core/useNow';
import { playSuccessHaptic } from '@/utility/haptics';

const REFRESH_INTERVAL_MS = 250;

interface StopwatchProps {
  resolvedSet: ResolvedSet;
  onStop(seconds: number): void;
}

function Stopwatch({ resolvedSet, onStop }: StopwatchProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(REFRESH_INTERVAL_MS);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const elapsedSeconds = getElapsedSeconds(startedAt ?? now, now);
  const targetSeconds = resolvedSet.values.seconds ?? 0;
  const isTargetReached = targetSeconds > 0 && elapsedSeconds >= targetSeconds;
  const setName = getSetName(resolvedSet);

  useEffect(() => {
    if (isTargetReached) playSuccessHaptic();
  }, [isTargetReached]);

  return (
    <>
      <View className="items-center gap-1 rounded-control bg-surface py-8">
        <Text
          role="timer"
          variant="hero"
          color={isTargetReached ? 'success' : 'ink'}
          style={TABULAR_DIGITS}>
          {formatClock(elapsedSeconds)}
        </Text>
        <Text variant="label" color="muted">
          {targetSeconds > 0
            ? t('train.stopwatch.target', { setName, time: formatClock(targetSeconds) })
            : setName}
        </Text>
      </View>
      {startedAt === null ? (
        <Button label={t('train.start')} onPress={() => setStartedAt(Date.now())} />
      ) : (
        <Button
          label={t('train.stopwatch.stop')}
          isDisabled={elapsedSeconds === 0}
          onPress={() => onStop(elapsedSeconds)}
        />
      )}
    </>
  );
}

/** Times `resolvedSet`, for an exercise such as a plank. */
export function StopwatchButton({ resolvedSet, onStop }: StopwatchProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('train.stopwatch.title');

  function handleStop(seconds: number): void {
    setIsOpen(false);
    onStop(seconds);
  }

  return (
    <>
      <IconButton icon={CirclePlay} variant="muted" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Stopwatch resolvedSet={resolvedSet} onStop={handleStop} />
      </Sheet>
    </>
  );
}
