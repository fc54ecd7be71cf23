import { difference, orderBy } from 'es-toolkit/array';
import type { HistoryIndex } from '@/domain/activity/historyIndex';
import { matchesSearch, normalizeText } from '@/domain/core/text';
import { findCatalogueExercise } from './catalogue';
import type { Equipment, Exercise, Muscle } from './schemas';

export interface ExerciseFilter {
  searchText: string;
  /** Matches the primary muscle. */
  muscle: Muscle | null;
  equipment: Equipment | null;
}

interface ExerciseListItem {
  /** The ID of the exercise. */
  id: string;
  exercise: Exercise;
  /** Set on the first item of a section. */
  heading: 'recent' | 'other' | null;
}

const MAX_RECENT_COUNT = 15;

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['ohp', 'overhead press'],
  ['rdl', 'romanian deadlift'],
]);

/** Expands abbreviations and drops hyphens and plural endings: "DB pull-ups" is "dumbbell pull up". */
function normalizeSearchText(searchText: string): string {
  return normalizeText(searchText)
    .split(/[ -]/)
    .map((word) => ABBREVIATIONS.get(word) ?? word.replace(/(..)e?s$/, '$1'))
    .join(' ');
}

/** Includes the English name, which lifters use in any language, also unspaced for "pullup". */
function getSearchableText({ id, name }: Exercise): string {
  const englishName = findCatalogueExercise(id)?.name ?? name;
  return `${name} ${englishName} ${englishName.replaceAll(' ', '')}`;
}

function filterExercises(exercises: Exercise[], filter: ExerciseFilter): Exercise[] {
  const searchText = normalizeSearchText(filter.searchText);
  return exercises.filter(
    (exercise) =>
      (filter.muscle === null || exercise.muscles[0] === filter.muscle) &&
      (filter.equipment === null || exercise.equipment === filter.equipment) &&
      matchesSearch(getSearchableText(exercise), searchText)
  );
}

function toSection(
  exercises: Exercise[],
  heading: ExerciseListItem['heading']
): ExerciseListItem[] {
  return exercises.map((exercise, index) => ({
    id: exercise.id,
    exercise,
    heading: index === 0 ? heading : null,
  }));
}

/** Lists the matches of `filter`, with the most recently performed ones in a section at the top. */
export function listExerciseItems(
  exercises: Exercise[],
  filter: ExerciseFilter,
  historyIndex: HistoryIndex
): ExerciseListItem[] {
  const matches = filterExercises(exercises, filter);
  const recentMatches = orderBy(
    matches.filter(({ id }) => historyIndex.findLastPerformance(id)),
    [({ id }) => historyIndex.findLastPerformance(id)?.log.startedAt],
    ['desc']
  ).slice(0, MAX_RECENT_COUNT);
  return [
    ...toSection(recentMatches, 'recent'),
    ...toSection(difference(matches, recentMatches), recentMatches.length > 0 ? 'other' : null),
  ];
}
