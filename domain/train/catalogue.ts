import catalogueData from '@/assets/exercises.json';
import type { Locale } from '@/domain/core/locale';
import type { Exercise } from './schemas';

interface CatalogueEntry extends Omit<Exercise, 'name'> {
  names: Record<Locale, string>;
}

// A test validates the file against `exerciseSchema`, so it is not parsed at every start.
const entries = catalogueData as CatalogueEntry[];
const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

function toExercise({ names, ...entry }: CatalogueEntry, locale: Locale): Exercise {
  return { ...entry, name: names[locale] };
}

export function listCatalogueExercises(locale: Locale = 'en'): Exercise[] {
  return entries.map((entry) => toExercise(entry, locale));
}

export function findCatalogueExercise(exerciseId: string, locale: Locale = 'en'): Exercise | null {
  const entry = entriesById.get(exerciseId);
  return entry ? toExercise(entry, locale) : null;
}

export function getCatalogueExercise(exerciseId: string): Exercise {
  const exercise = findCatalogueExercise(exerciseId);
  if (!exercise) throw new Error(`Exercise ${exerciseId} is not in the catalogue`);
  return exercise;
}

export function isCustomExercise(exerciseId: string): boolean {
  return !entriesById.has(exerciseId);
}
