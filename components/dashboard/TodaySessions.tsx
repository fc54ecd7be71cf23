import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '@/components/catalogue/SessionRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/domain/catalogue/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useNow } from '@/hooks/core/useNow';

const MAX_ROW_COUNT = 5;

/** Drops the sessions that have ended first, when not all of them fit. */
function selectDisplayedSessions(sessions: Session[], now: number): Session[] {
  const remainingSessions = sessions.filter((session) => session.endsAt > now);
  return remainingSessions.length >= MAX_ROW_COUNT
    ? remainingSessions.slice(0, MAX_ROW_COUNT)
    : sessions.slice(-MAX_ROW_COUNT);
}

export function TodaySessions({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useClub().business;
  const displayedSessions = selectDisplayedSessions(sessions, useNow());
  const link = {
    label:
      sessions.length > MAX_ROW_COUNT
        ? t('dashboard.sessions.seeAll', { sessionCount: sessions.length })
        : t('common.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Timetable' }),
  };

  return (
    <Section title={t('dashboard.sessions.title')} link={link}>
      {displayedSessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          timeZone={timeZone}
          onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
        />
      ))}
      {sessions.length === 0 && (
        <Text variant="label" color="muted">
          {t('dashboard.sessions.empty')}
        </Text>
      )}
    </Section>
  );
}
