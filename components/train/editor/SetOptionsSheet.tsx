import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/Chips';
import { DividedList } from '@/components/ui/DividedList';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import type { DraftEdit, DraftExercise } from '@/domain/train/draft';
import { moveSet, updateSet } from '@/domain/train/editing';
import { SET_TYPES } from '@/domain/train/schemas';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { useFormatter } from '@/hooks/core/useFormatter';
import { removeSetWithUndo } from './removeSetWithUndo';
import { getSetName } from './setTexts';
import type { DraftController } from './types';

const RPE_VALUES = [5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface SetOptionsSheetProps {
  exercise: DraftExercise;
  resolvedSet: ResolvedSet;
  controller: DraftController;
  onClose(): void;
}

export function SetOptionsSheet({
  exercise,
  resolvedSet,
  controller,
  onClose,
}: SetOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { set } = resolvedSet;
  const setIndex = exercise.sets.indexOf(set);
  const location = { exerciseKey: exercise.key, setKey: set.key };

  function submitEdit(edit: DraftEdit): void {
    onClose();
    controller.applyEdit(edit);
  }

  function handleRemove(): void {
    onClose();
    removeSetWithUndo(controller, exercise.key, set, setIndex);
  }

  return (
    <Sheet isOpen title={getSetName(resolvedSet)} onClose={onClose}>
      <ChoiceField
        label={t('train.sets.type')}
        options={SET_TYPES.map((value) => ({ value, label: t(`train.setTypes.${value}`) }))}
        value={set.type}
        onChange={(type) => submitEdit(updateSet(location, { type }))}
      />
      {controller.mode !== 'routine' && (
        <ChoiceField<number | null>
          label={t('train.sets.rpe')}
          hint={t('train.sets.rpeHint')}
          options={[
            { value: null, label: t('common.none') },
            ...RPE_VALUES.map((value) => ({ value, label: formatNumber(value) })),
          ]}
          value={set.rpe}
          onChange={(rpe) => submitEdit(updateSet(location, { rpe }))}
        />
      )}
      {exercise.sets.length > 1 && (
        <DividedList>
          {setIndex > 0 && (
            <MenuRow
              icon={ArrowUp}
              label={t('train.sets.moveUp')}
              hasChevron={false}
              onPress={() => submitEdit(moveSet(location, -1))}
            />
          )}
          {setIndex < exercise.sets.length - 1 && (
            <MenuRow
              icon={ArrowDown}
              label={t('train.sets.moveDown')}
              hasChevron={false}
              onPress={() => submitEdit(moveSet(location, 1))}
            />
          )}
          <MenuRow
            icon={Trash}
            label={t('train.sets.remove')}
            isDestructive
            onPress={handleRemove}
          />
        </DividedList>
      )}
    </Sheet>
  );
}
