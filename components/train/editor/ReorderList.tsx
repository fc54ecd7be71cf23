import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { DraftEdit, DraftExercise } from '@/domain/train/draft';
import { moveExercise } from '@/domain/train/editing';
import { useExercises } from '@/hooks/train/useExercises';

interface ReorderListProps {
  exercises: DraftExercise[];
  onEdit(edit: DraftEdit): void;
}

export function ReorderList({ exercises, onEdit }: ReorderListProps): ReactNode {
  const { t } = useTranslation();
  const { getName } = useExercises();

  function renderRow(exercise: DraftExercise, index: number): ReactNode {
    const name = getName(exercise);
    const actions = (
      <>
        <IconButton
          icon={ArrowUp}
          label={t('train.editor.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onEdit(moveExercise(exercise.key, -1))}
        />
        <IconButton
          icon={ArrowDown}
          label={t('train.editor.moveDown', { name })}
          isDisabled={index === exercises.length - 1}
          onPress={() => onEdit(moveExercise(exercise.key, 1))}
        />
      </>
    );
    return <Row key={exercise.key} title={name} actions={actions} />;
  }

  return <View className="gap-2">{exercises.map(renderRow)}</View>;
}
