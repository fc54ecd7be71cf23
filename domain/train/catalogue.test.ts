import { LOCALES } from '@/domain/core/locale';
import { findCatalogueExercise, listCatalogueExercises } from './catalogue';
import { getExerciseLibrary } from './exerciseLibrary';
import { exerciseSchema } from './schemas';

describe.each(LOCALES)('the catalogue in %s', (locale) => {
  const exercises = listCatalogueExercises(locale);

  test('matches the exercise schema', () => {
    expect(exerciseSchema.array().parse(exercises)).toEqual(exercises);
  });

  test.each(['id', 'name'])('has no duplicate %s', (field) => {
    expect(new Set(exercises.map((exercise) => exercise[field])).size).toBe(exercises.length);
  });
});

test('an unknown ID finds no exercise', () => {
  expect(findCatalogueExercise('unknown')).toBeNull();
});

test('a catalogue exercise is named in the requested locale', () => {
  const entry = { exerciseId: 'bench-press-barbell', name: 'Bench Press (Barbell)' };

  expect(getExerciseLibrary([], 'es').getName(entry)).toBe('Press de banca (barra)');
});

test('a deleted custom exercise keeps its stored name', () => {
  const entry = { exerciseId: 'custom', name: 'Tyre Flip' };

  expect(getExerciseLibrary([], 'es').getName(entry)).toBe('Tyre Flip');
});
