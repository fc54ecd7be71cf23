import { useState } from 'react';
import { buildSeriesSessionsQuery } from '@/api/catalogue';
import type { Session } from '@/domain/catalogue/schemas';
import { isFollowingSession } from '@/domain/catalogue/sessionEdits';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Watches the scheduled sessions after `anchor` in its series. A single session has none. */
export function useFollowingSessions(anchor: Session | undefined): Loadable<Session[]> {
  const [mountedAt] = useState(Date.now);
  const sessions = useLiveQuery(
    anchor?.seriesId ? buildSeriesSessionsQuery(anchor.seriesId, mountedAt) : null
  );
  if (!anchor?.seriesId) return { ...sessions, data: [], error: null };
  return mapLoadable(sessions, (data) =>
    data.filter((session) => isFollowingSession(session, anchor))
  );
}
