import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { SelectChip } from '@/components/ui/SelectChip';
import type { ExerciseFilter } from '@/domain/train/exerciseSearch';
import { EQUIPMENT, MUSCLES } from '@/domain/train/schemas';

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange(filter: ExerciseFilter): void;
}

export function ExerciseFilters({ filter, onChange }: ExerciseFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { muscle, equipment } = filter;
  const allOption = { value: null, label: t('common.all') };

  return (
    <>
      <SearchField
        label={t('train.exercises.search')}
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <View className="flex-row flex-wrap gap-2">
        <SelectChip
          label={t('train.exercises.muscle')}
          text={muscle ? t(`train.muscles.${muscle}`) : t('train.exercises.muscle')}
          isActive={muscle !== null}
          options={[
            allOption,
            ...MUSCLES.map((value) => ({ value, label: t(`train.muscles.${value}`) })),
          ]}
          value={muscle}
          onChange={(value) => onChange({ ...filter, muscle: value })}
        />
        <SelectChip
          label={t('train.exercises.equipment')}
          text={equipment ? t(`train.equipment.${equipment}`) : t('train.exercises.equipment')}
          isActive={equipment !== null}
          options={[
            allOption,
            ...EQUIPMENT.map((value) => ({ value, label: t(`train.equipment.${value}`) })),
          ]}
          value={equipment}
          onChange={(value) => onChange({ ...filter, equipment: value })}
        />
      </View>
    </>
  );
}
