import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionRow } from '@/components/catalogue/SessionRow';
import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/hooks/business/useClub';
import type { UpcomingSessions } from '@/hooks/staff/useUpcomingSessions';

interface UpcomingSessionListProps {
  sessions: UpcomingSessions;
  emptyMessage: string;
  onOpenSession(sessionId: string): void;
  /** Scrolls above the list. */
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

  const header = (
    <>
      {children}
      <View className="mt-2 flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="section">
          {t('staff.detail.upcoming')}
        </Text>
        {sessions.totalCount ? <Pill label={String(sessions.totalCount)} /> : null}
      </View>
    </>
  );

  return (
    <List
      source={sessions}
      header={header}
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
