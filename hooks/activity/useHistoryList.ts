import { noop } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import { listLogsUntil, type Timeline } from '@/domain/activity/timeline';
import type { WorkoutLog } from '@/domain/train/schemas';
import type { PagedLoadable } from '@/hooks/core/loadable';

const PAGE_SIZE = 30;

/** Pages backward from `lastDate`, or from the latest log if it is null. */
export function useHistoryList(
  timeline: Timeline,
  lastDate: string | null
): PagedLoadable<WorkoutLog> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const data = useMemo(
    () => (lastDate ? listLogsUntil(timeline, lastDate, limit) : timeline.logs.slice(0, limit)),
    [timeline, lastDate, limit]
  );
  const hasMore = data.length === limit;

  return {
    data,
    error: null,
    reload: noop,
    hasMore,
    loadMore() {
      if (hasMore) setLimit(limit + PAGE_SIZE);
    },
  };
}
