import { getHistoryIndex, type HistoryIndex } from '@/domain/activity/historyIndex';
import { workoutLogCollection } from '@/domain/train/schemas';
import { useRecords } from '@/hooks/sync/useRecords';

/** Every caller shares one index, which is rebuilt only when a log changes. */
export function useHistoryIndex(): HistoryIndex {
  return getHistoryIndex(useRecords(workoutLogCollection));
}
