import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AttendeeRow } from '@/components/desk/AttendeeRow';
import { RosterFooter } from '@/components/desk/RosterFooter';
import { RosterSummary } from '@/components/desk/RosterSummary';
import { RosterWaitlist } from '@/components/desk/RosterWaitlist';
import { IconButton } from '@/components/ui/IconButton';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { SplitList } from '@/components/ui/SplitList';
import { isEditable } from '@/domain/catalogue/sessionEdits';
import { SECOND_MS } from '@/domain/core/time';
import { useHasRole } from '@/hooks/business/useClub';
import { useNow } from '@/hooks/core/useNow';
import { useRoster, type Roster } from '@/hooks/desk/useRoster';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

function RosterPage({ roster }: { roster: Roster }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { session } = roster;
  const canEdit = useHasRole('manager') && isEditable(session, now);
  const editButton = (
    <IconButton
      icon={Pencil}
      variant="tinted"
      label={t('catalogue.editor.edit')}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
    />
  );

  return (
    <Page
      isWide
      title={t('desk.roster.title')}
      layout="fill"
      actions={canEdit ? editButton : undefined}
      footer={<RosterFooter roster={roster} now={now} />}>
      <SplitList
        source={roster.bookings}
        header={<RosterSummary roster={roster} now={now} />}
        renderItem={(booking) => <AttendeeRow key={booking.id} booking={booking} now={now} />}
        empty={{ icon: Users, title: t('desk.roster.empty'), message: t('desk.roster.emptyHint') }}
        footer={<RosterWaitlist entries={roster.waitlist} />}
      />
    </Page>
  );
}

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation();
  const roster = useRoster(route.params.sessionId);
  return (
    <LoadablePage title={t('desk.roster.title')} source={roster}>
      {(data) => <RosterPage roster={data} />}
    </LoadablePage>
  );
}
