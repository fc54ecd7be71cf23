import { getTimeline, type Timeline } from '@/domain/activity/timeline';
import { workoutLogCollection } from '@/domain/train/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLoadableRecords } from '@/hooks/sync/useRecords';

export function useTimeline(): Loadable<Timeline> {
  return mapLoadable(useLoadableRecords(workoutLogCollection), getTimeline);
}
