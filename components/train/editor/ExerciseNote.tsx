import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftEdit, DraftExercise } from '@/domain/train/draft';
import { updateExercise } from '@/domain/train/editing';
import { MAX_NOTE_LENGTH } from '@/domain/train/schemas';
import { AutosaveTextField } from './AutosaveTextField';

interface ExerciseNoteProps {
  exercise: DraftExercise;
  onEdit(edit: DraftEdit): void;
}

export function ExerciseNote({ exercise, onEdit }: ExerciseNoteProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const note = exercise.note.trim();

  return (
    <>
      <Touchable
        onPress={() => setIsEditing(true)}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 py-1">
        <View>
          <StickyNote size={16} color={colors.muted} />
        </View>
        <Text variant="label" color={note ? 'ink' : 'muted'} numberOfLines={3} className="flex-1">
          {note || t('train.editor.addNote')}
        </Text>
      </Touchable>
      <Sheet
        isOpen={isEditing}
        title={t('train.editor.exerciseNote')}
        onClose={() => setIsEditing(false)}>
        <AutosaveTextField
          label={t('train.note')}
          placeholder={t('train.editor.notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={exercise.note}
          onChange={(text) => onEdit(updateExercise(exercise.key, { note: text }))}
        />
        <Button label={t('common.done')} onPress={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
