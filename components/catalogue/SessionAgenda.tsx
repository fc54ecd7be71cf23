import { upperFirst } from 'es-toolkit/string';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Session } from '@/domain/catalogue/schemas';
import { toLocalDate } from '@/domain/core/time';
import type { Loadable } from '@/hooks/core/loadable';
import { useFormatter } from '@/hooks/core/useFormatter';
import { SessionRow } from './SessionRow';

interface SessionAgendaProps {
  sessions: Loadable<Session[]>;
  timeZone: string;
  hasDayHeadings: boolean;
  empty: EmptyStateProps;
  onOpenSession(session: Session): void;
}

export function SessionAgenda({
  sessions,
  timeZone,
  hasDayHeadings,
  empty,
  onOpenSession,
}: SessionAgendaProps): ReactNode {
  const { formatDate } = useFormatter();

  function renderSession(session: Session, index: number): ReactElement {
    const date = toLocalDate(session.startsAt, timeZone);
    const previousSession = sessions.data?.[index - 1];
    const startsDay = !previousSession || toLocalDate(previousSession.startsAt, timeZone) !== date;
    return (
      <View className="gap-2">
        {hasDayHeadings && startsDay && (
          <Text role="heading" aria-level={2} variant="strong" className={index > 0 ? 'pt-3' : ''}>
            {upperFirst(formatDate(date, 'long'))}
          </Text>
        )}
        <SessionRow session={session} timeZone={timeZone} onPress={() => onOpenSession(session)} />
      </View>
    );
  }

  return <List source={sessions} renderItem={renderSession} empty={empty} />;
}
