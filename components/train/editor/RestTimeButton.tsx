import { union } from 'es-toolkit/array';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { formatClock } from '@/domain/core/duration';
import type { DraftEdit, DraftExercise } from '@/domain/train/draft';
import { updateExercise } from '@/domain/train/editing';
import { setUsualRestSeconds } from '@/store/trainingSettings';

const REST_PRESET_SECONDS = [0, 15, 30, 45, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 420];

interface RestTimeButtonProps {
  exercise: DraftExercise;
  onEdit(edit: DraftEdit): void;
}

export function RestTimeButton({ exercise, onEdit }: RestTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { restSeconds } = exercise;
  const label =
    restSeconds > 0
      ? t('train.rest.duration', { time: formatClock(restSeconds) })
      : t('train.rest.none');
  const options = union(REST_PRESET_SECONDS, [restSeconds])
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: value > 0 ? formatClock(value) : t('train.rest.off') }));

  function selectRestTime(seconds: number): void {
    setIsOpen(false);
    setUsualRestSeconds(exercise.exerciseId, seconds);
    onEdit(updateExercise(exercise.key, { restSeconds: seconds }));
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} className="min-h-11 justify-center">
        <Pill icon={Timer} label={label} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('train.rest.title')} onClose={() => setIsOpen(false)}>
        <ChoiceField
          label={t('train.rest.afterEachSet')}
          hint={exercise.supersetId === null ? undefined : t('train.rest.supersetHint')}
          options={options}
          value={restSeconds}
          onChange={selectRestTime}
        />
      </Sheet>
    </>
  );
}
