import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { formatSet } from '@/components/train/formatSet';
import { listWorkingSets } from '@/domain/activity/metrics';
import { SET_FIELDS } from '@/domain/train/draft';
import { listEntrySets } from '@/domain/train/listEntrySets';
import type { ExerciseEntry, LoggedSet, WorkoutLog } from '@/domain/train/schemas';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { isSelfExplanatory, useLogSummary } from '@/hooks/activity/useLogSummary';
import { usePostDraft } from '@/hooks/community/useDrafts';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';

function findBestSet(sets: LoggedSet[]): LoggedSet | undefined {
  const criteria = SET_FIELDS.map((field) => (set: LoggedSet) => set[field] ?? 0);
  return orderBy(listWorkingSets(sets), criteria, ['desc'])[0];
}

/** Returns a function that opens the post composer with a summary of `log`, without its notes. */
export function useShareLog(log: WorkoutLog): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const draft = usePostDraft();
  const { getName } = useExercises();
  const { title, figures } = useLogSummary(log);
  const records = useHistoryIndex().listLogRecords(log.id);

  function describeExercise(exercise: ExerciseEntry, exerciseIndex: number): string[] {
    const bestSet = findBestSet(listEntrySets(log, exerciseIndex));
    if (!bestSet) return [];
    const result = `${getName(exercise)}: ${formatSet(bestSet, formatter)}`;
    const isRecord = records.some(({ set }) => set === bestSet);
    return [isRecord ? t('activity.log.sharedRecord', { result }) : result];
  }

  return function shareLog() {
    const headline = [title, ...figures.filter(isSelfExplanatory).map(({ text }) => text)];
    const summary = [headline.join(' · '), ...log.exercises.flatMap(describeExercise)].join('\n');
    // An unsent draft is kept above the summary.
    if (!draft.value.text.includes(summary)) {
      draft.setValue({ ...draft.value, text: `${draft.value.text}\n\n${summary}`.trim() });
    }
    navigation.navigate('PostComposer');
  };
}
