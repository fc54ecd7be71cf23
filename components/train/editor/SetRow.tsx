import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Text } from '@/components/ui/Text';
import type { UnitSystem } from '@/domain/core/units';
import type { DraftSet, SetField } from '@/domain/train/draft';
import { updateSet } from '@/domain/train/editing';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { findResultIssue, findValueIssue } from '@/domain/train/validation';
import { useFormatter } from '@/hooks/core/useFormatter';
import { playTapHaptic } from '@/utility/haptics';
import { removeSetWithUndo } from './removeSetWithUndo';
import { PreviousSetCell, SetCheckbox, SetNumberButton } from './SetCells';
import { SetInput } from './SetInput';
import { describeSetIssue, getSetName } from './setTexts';
import type { DraftController } from './types';

interface SetRowProps {
  resolvedSet: ResolvedSet;
  setIndex: number;
  isRecord: boolean;
  isRemovable: boolean;
  exerciseKey: number;
  fields: SetField[];
  units: UnitSystem;
  controller: DraftController;
  onOpenOptions(setKey: number): void;
}

function SetRowContent({
  resolvedSet,
  setIndex,
  isRecord,
  isRemovable,
  exerciseKey,
  fields,
  units,
  controller,
  onOpenOptions,
}: SetRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(units);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { set, values } = resolvedSet;
  const location = { exerciseKey, setKey: set.key };
  const isLive = controller.mode === 'workout';
  const isHighlighted = isLive && set.isCompleted;
  const resultIssue = findResultIssue(values, fields);
  const visibleIssue = wasSubmitted || set.isCompleted ? resultIssue : findValueIssue(set);

  function changeSet(changes: Partial<DraftSet>): void {
    controller.applyEdit(updateSet(location, changes));
  }

  function toggleCompletion(): void {
    if (set.isCompleted) {
      changeSet({ isCompleted: false });
    } else if (resultIssue) {
      setWasSubmitted(true);
    } else if (isLive) {
      Keyboard.dismiss();
      playTapHaptic();
      controller.completeSet(location, values);
    }
  }

  return (
    <SwipeToRemove
      isEnabled={isRemovable}
      onRemove={() => removeSetWithUndo(controller, exerciseKey, set, setIndex)}>
      <View className={`px-1.5 py-0.5 ${isHighlighted ? 'bg-successTint' : 'bg-white'}`}>
        <View className="flex-row items-center gap-1">
          <SetNumberButton resolvedSet={resolvedSet} onPress={() => onOpenOptions(set.key)} />
          {isLive && (
            <PreviousSetCell
              previousSet={resolvedSet.previousSet}
              formatter={formatter}
              onCopy={
                set.isCompleted ? null : (previousSet) => changeSet(pick(previousSet, fields))
              }
            />
          )}
          {fields.map((field) => (
            <SetInput
              key={field}
              field={field}
              label={`${getSetName(resolvedSet)}: ${t(`train.setFields.${field}`)}`}
              units={units}
              value={set[field]}
              defaultValue={values[field]}
              hasError={visibleIssue?.field === field}
              isHighlighted={isHighlighted}
              onChange={(value) => changeSet({ [field]: value })}
            />
          ))}
          {isLive ? (
            <SetCheckbox resolvedSet={resolvedSet} isRecord={isRecord} onPress={toggleCompletion} />
          ) : (
            <View className="w-0.5" />
          )}
        </View>
        {visibleIssue && (
          <Text role="alert" variant="caption" color="brand" className="px-1.5 py-1 text-right">
            {describeSetIssue(visibleIssue, formatter)}
          </Text>
        )}
      </View>
    </SwipeToRemove>
  );
}

// `resolvedSet` is rebuilt whenever any set of the exercise changes, so compare it by value.
export const SetRow = memo(SetRowContent, isEqual);
