import { once } from 'es-toolkit/function';
import { LOCALES } from '@/domain/core/locale';
import { normalizeTitle } from '@/domain/imports/columns';
import { findCatalogueExercise, listCatalogueExercises } from '@/domain/train/catalogue';
import type { Exercise } from '@/domain/train/schemas';
import exerciseAliases from './exerciseAliases.json';

/** Ignores case, punctuation, plurals and word order: "Barbell squats" is "Squat (Barbell)". */
export function getExerciseKey(name: string): string {
  const words = normalizeTitle(name.toLowerCase().replace(/['’]/g, '')).split(' ');
  return words
    .map((word) => word.replace(/s$/, ''))
    .sort()
    .join(' ');
}

const getCatalogueIdsByKey = once(() => {
  const idsByKey = new Map<string, string>();
  for (const [id, aliases] of Object.entries(exerciseAliases)) {
    aliases.forEach((alias) => idsByKey.set(getExerciseKey(alias), id));
  }
  for (const { id, name } of LOCALES.flatMap((locale) => listCatalogueExercises(locale))) {
    idsByKey.set(getExerciseKey(name), id);
  }
  return idsByKey;
});

export function findCatalogueExerciseByName(name: string): Exercise | null {
  const id = getCatalogueIdsByKey().get(getExerciseKey(name));
  return id ? findCatalogueExercise(id) : null;
}
