import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/train/schemas';
import { describeExercise } from './describeExercise';

interface SelectableExerciseRowProps {
  exercise: Exercise;
  /** The index within the selection, or -1. It is shown, since it is the order of adding. */
  selectionIndex: number;
  onPress(): void;
}

export function SelectableExerciseRow({
  exercise,
  selectionIndex,
  onPress,
}: SelectableExerciseRowProps): ReactNode {
  const isSelected = selectionIndex >= 0;
  const surface = isSelected ? 'border-brand bg-brand' : 'border-outline bg-white';
  const indicator = (
    <View className={`h-7 w-7 items-center justify-center rounded-full border ${surface}`}>
      {isSelected && (
        <Text variant="labelStrong" color="white" allowFontScaling={false}>
          {selectionIndex + 1}
        </Text>
      )}
    </View>
  );

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={exercise.name}
      onPress={() => onPress()}
      className="active:opacity-70">
      <Row
        title={exercise.name}
        subtitle={describeExercise(exercise)}
        leading={<MuscleThumbnail muscle={exercise.muscles[0]} />}
        trailing={indicator}
      />
    </Pressable>
  );
}
