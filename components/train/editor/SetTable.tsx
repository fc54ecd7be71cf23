import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { DISTANCE_UNITS, WEIGHT_UNITS, type UnitSystem } from '@/domain/core/units';
import type { DraftExercise, SetField } from '@/domain/train/draft';
import { listRecordSets } from '@/domain/train/recordSets';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { SetOptionsSheet } from './SetOptionsSheet';
import { SetRow } from './SetRow';
import type { DraftController } from './types';

interface SetTableProps {
  exercise: DraftExercise;
  resolvedSets: ResolvedSet[];
  units: UnitSystem;
  controller: DraftController;
}

function ColumnTitle({ title, className }: { title: string; className: string }): ReactNode {
  return (
    <Text
      variant="captionStrong"
      color="muted"
      maxFontSizeMultiplier={1.2}
      className={`text-center uppercase ${className}`}>
      {title}
    </Text>
  );
}

export function SetTable({ exercise, resolvedSets, units, controller }: SetTableProps): ReactNode {
  const { t } = useTranslation();
  const [selectedSetKey, setSelectedSetKey] = useState<number | null>(null);
  const selectedSet = resolvedSets.find(({ set }) => set.key === selectedSetKey);
  const isLive = controller.mode === 'workout';
  const recordSets = isLive
    ? listRecordSets(exercise, controller.getStandingRecords(exercise.exerciseId))
    : [];
  const fieldTitles: Record<SetField, string> = {
    weightKg: WEIGHT_UNITS[units],
    reps: t('train.setFields.reps'),
    distanceKm: DISTANCE_UNITS[units],
    seconds: t('train.setFields.seconds'),
  };

  return (
    <View>
      <View className="flex-row gap-1 px-1.5 py-1">
        <ColumnTitle title={t('train.sets.set')} className="w-11" />
        {isLive && <ColumnTitle title={t('train.sets.previous')} className="flex-[1.4]" />}
        {exercise.fields.map((field) => (
          <ColumnTitle key={field} title={fieldTitles[field]} className="flex-1" />
        ))}
        <View className={isLive ? 'w-11' : 'w-0.5'} />
      </View>
      {resolvedSets.map((resolvedSet, setIndex) => (
        <SetRow
          key={resolvedSet.set.key}
          resolvedSet={resolvedSet}
          setIndex={setIndex}
          isRecord={recordSets.includes(resolvedSet.set)}
          isRemovable={resolvedSets.length > 1}
          exerciseKey={exercise.key}
          fields={exercise.fields}
          units={units}
          controller={controller}
          onOpenOptions={setSelectedSetKey}
        />
      ))}
      {selectedSet && (
        <SetOptionsSheet
          exercise={exercise}
          resolvedSet={selectedSet}
          controller={controller}
          onClose={() => setSelectedSetKey(null)}
        />
      )}
    </View>
  );
}
