import { orderBy } from 'es-toolkit/array';
import { weightEntryCollection, type WeightEntry } from '@/domain/nutrition/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLoadableRecords } from '@/hooks/sync/useRecords';

/** Newest first. */
export function useWeightEntries(): Loadable<WeightEntry[]> {
  const entries = useLoadableRecords(weightEntryCollection);
  return mapLoadable(entries, (records) => orderBy(records, ['date'], ['desc']));
}
