import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '@/components/catalogue/SessionRow';
import { SplitList } from '@/components/ui/SplitList';
import { useClub } from '@/hooks/business/useClub';
import type { UpcomingSessions } from '@/hooks/staff/useUpcomingSessions';

interface UpcomingSessionListProps {
  sessions: UpcomingSessions;
  emptyMessage: string;
  onOpenSession(sessionId: string): void;
  /** Shown above the list, or beside it on a wide window. */
  children: ReactNode;
}

export function UpcomingSessionList({
  sessions,
  emptyMessage,
  onOpenSession,
  children,
}: UpcomingSessionListProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClub().business;

  const title = t('staff.detail.upcoming');

  return (
    <SplitList
      source={sessions}
      header={children}
      heading={sessions.totalCount ? `${title} (${sessions.totalCount})` : title}
      empty={{ icon: CalendarCheck, title: t('staff.detail.noUpcoming'), message: emptyMessage }}
      renderItem={(session) => (
        <SessionRow
          hasDate
          session={{ ...session, instructorName: null }}
          timeZone={timeZone}
          onPress={() => onOpenSession(session.id)}
        />
      )}
    />
  );
}
