import { useState } from 'react';
import { buildUpcomingSessionsQuery } from '@/api/staff';
import type { Session } from '@/domain/catalogue/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useDocumentCount, usePagedQuery } from '@/hooks/core/useFetchedData';

export interface UpcomingSessions extends PagedLoadable<Session> {
  totalCount: number | undefined;
}

export function useUpcomingSessions(member: StaffMember): UpcomingSessions {
  const [openedAt] = useState(Date.now);
  const query = buildUpcomingSessionsQuery(member, openedAt);
  return { ...usePagedQuery(query), totalCount: useDocumentCount(query).data };
}
