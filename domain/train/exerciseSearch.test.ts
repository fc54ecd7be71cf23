import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { getHistoryIndex } from '@/domain/activity/historyIndex';
import { listCatalogueExercises } from './catalogue';
import { listExerciseItems } from './exerciseSearch';

function listMatchingIds(filter, { locale = 'en', logs = [] } = {}) {
  return listExerciseItems(
    listCatalogueExercises(locale),
    { searchText: '', muscle: null, equipment: null, ...filter },
    getHistoryIndex(logs)
  ).map((item) => item.id);
}

test.each([
  [' BARBELL  bench ', 'en', 'bench-press-barbell'],
  ['pull-ups', 'en', 'pull-up'],
  ['pullup', 'en', 'pull-up'],
  ['db rdl', 'en', 'romanian-deadlift-dumbbell'],
  ['jalon', 'es', 'lat-pulldown-cable'],
  ['hip thrust', 'es', 'hip-thrust-barbell'],
])('"%s" in %s finds %s', (searchText, locale, expectedId) => {
  expect(listMatchingIds({ searchText }, { locale })).toContain(expectedId);
});

test('the muscle and equipment filters combine', () => {
  expect(listMatchingIds({ muscle: 'traps', equipment: 'dumbbell' })).toEqual(['shrug-dumbbell']);
});

test('a recently performed exercise is listed first, and once', () => {
  const logs = [buildWorkout([buildExercise('shrug-machine', [{ reps: 10 }])])];

  expect(listMatchingIds({ searchText: 'shrug' }, { logs })).toEqual([
    'shrug-machine',
    'shrug-barbell',
    'shrug-dumbbell',
  ]);
});
