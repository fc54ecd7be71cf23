import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listExerciseItems, type ExerciseFilter } from '@/domain/train/exerciseSearch';
import type { Exercise } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { useExercises } from '@/hooks/train/useExercises';
import { CustomExerciseForm } from './CustomExerciseForm';
import { ExerciseFilters } from './ExerciseFilters';

const EMPTY_FILTER: ExerciseFilter = { searchText: '', muscle: null, equipment: null };

interface ExerciseListPageProps {
  title: string;
  footer?: ReactNode;
  renderRow(exercise: Exercise): ReactNode;
  onCreated?: (exercise: Exercise) => void;
}

/** The searchable list of all exercises, from which a custom one can be created. */
export function ExerciseListPage({
  title,
  footer,
  renderRow,
  onCreated,
}: ExerciseListPageProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isCreating, setIsCreating] = useState(false);
  const items = listExerciseItems(useExercises().exercises, filter, useHistoryIndex());
  const createAction = { label: t('train.exercises.create'), onPress: () => setIsCreating(true) };

  function handleCreated(exercise: Exercise): void {
    setIsCreating(false);
    setFilter({ ...EMPTY_FILTER, searchText: exercise.name });
    onCreated?.(exercise);
  }

  return (
    <Page
      title={title}
      layout="fill"
      actions={<IconButton icon={Plus} variant="tinted" {...createAction} />}
      toolbar={<ExerciseFilters filter={filter} onChange={setFilter} />}
      footer={footer}>
      <List
        // A new filter starts at the top of its results.
        key={JSON.stringify(filter)}
        source={items}
        renderItem={({ exercise, heading }) => (
          <View className="gap-2">
            {heading !== null && (
              <Text role="heading" aria-level={2} variant="labelStrong" color="muted">
                {t(`train.exercises.sections.${heading}`)}
              </Text>
            )}
            {renderRow(exercise)}
          </View>
        )}
        empty={{
          icon: Search,
          title: t('train.exercises.emptyTitle'),
          message: t('train.exercises.emptyMessage'),
          action: createAction,
        }}
      />
      <Sheet
        isOpen={isCreating}
        title={t('train.exercises.new')}
        onClose={() => setIsCreating(false)}>
        <CustomExerciseForm
          initialValues={{
            name: filter.searchText,
            muscles: filter.muscle ? [filter.muscle] : [],
            equipment: filter.equipment ?? undefined,
          }}
          onSaved={handleCreated}
        />
      </Sheet>
    </Page>
  );
}
