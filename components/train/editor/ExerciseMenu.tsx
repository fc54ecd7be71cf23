import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Link from 'lucide-react-native/icons/link';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/core/units';
import { hasEnteredValues, type DraftExercise } from '@/domain/train/draft';
import { removeExercise, replaceExercise, replaceRemainingSets } from '@/domain/train/editing';
import { leaveSuperset, linkWithNextExercise } from '@/domain/train/supersets';
import { useExercises } from '@/hooks/train/useExercises';
import { useExerciseUnits } from '@/hooks/train/useExerciseUnits';
import type { DraftController } from './types';
import { useExercisePicker } from './useExercisePicker';
import { useWarmupAction } from './useWarmupAction';

export interface ExerciseMenuProps {
  exercise: DraftExercise;
  controller: DraftController;
  canLinkWithNext: boolean;
  /** Null when there is no other exercise. */
  onReorder: (() => void) | null;
}

export function ExerciseMenu({
  exercise,
  controller,
  canLinkWithNext,
  onReorder,
}: ExerciseMenuProps): ReactNode {
  const { mode, applyEdit } = controller;
  const { t } = useTranslation();
  const warmupAction = useWarmupAction(exercise, controller);
  const openPicker = useExercisePicker();
  const name = useExercises().getName(exercise);
  const { otherUnits, switchUnits } = useExerciseUnits(exercise.exerciseId);
  const hasWeight = exercise.fields.includes('weightKg');
  const hasUnits = hasWeight || exercise.fields.includes('distanceKm');
  const otherUnit = (hasWeight ? WEIGHT_UNITS : DISTANCE_UNITS)[otherUnits];

  function pickReplacement(): void {
    const createEdit = mode === 'workout' ? replaceRemainingSets : replaceExercise;
    openPicker({
      purpose: 'replace',
      onPick: (replacement) => applyEdit(createEdit(exercise.key, replacement)),
    });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      !hasEnteredValues(exercise) ||
      (await requestConfirmation({
        title: t('train.editor.removeTitle', { name }),
        message: t('train.editor.removeMessage'),
        confirmLabel: t('common.remove'),
      }));
    if (isConfirmed) applyEdit(removeExercise(exercise.key));
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        warmupAction,
        { icon: ArrowLeftRight, label: t('train.editor.replace'), onPress: pickReplacement },
        onReorder !== null && {
          icon: ArrowUpDown,
          label: t('train.editor.reorder'),
          onPress: onReorder,
        },
        canLinkWithNext && {
          icon: Link,
          label: t('train.editor.linkSuperset'),
          onPress: () => applyEdit(linkWithNextExercise(exercise.key)),
        },
        exercise.supersetId !== null && {
          icon: Unlink,
          label: t('train.editor.leaveSuperset'),
          onPress: () => applyEdit(leaveSuperset(exercise.key)),
        },
        hasUnits && {
          icon: Ruler,
          label: t('train.editor.switchUnits', { unit: otherUnit }),
          description: t('train.editor.switchUnitsScope'),
          onPress: switchUnits,
        },
        {
          icon: Trash,
          label: t('train.editor.removeExercise'),
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
