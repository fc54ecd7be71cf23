import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { AttendeeRow } from '@/components/desk/AttendeeRow';
import { RosterFooter } from '@/components/desk/RosterFooter';
import { RosterWaitlist } from '@/components/desk/RosterWaitlist';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { SplitList } from '@/components/ui/SplitList';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { StatCard } from '@/components/ui/StatCard';
import { isEditable } from '@/domain/catalogue/sessionEdits';
import { needsSubstitute } from '@/domain/catalogue/sessions';
import { hasRole } from '@/domain/core/roles';
import { SECOND_MS } from '@/domain/core/time';
import { getCheckInWindow } from '@/domain/desk/attendance';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';
import { useRoster, type Roster } from '@/hooks/desk/useRoster';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

function RosterSummary({
  roster: { session, bookings },
  now,
}: {
  roster: Roster;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatNumber } = useFormatter();
  const { timeZone } = useClub().business;
  const { opensAt } = getCheckInWindow(session.startsAt);
  const checkedInCount = bookings.filter(({ status }) => status === 'checked_in').length;
  const instructor = needsSubstitute(session)
    ? t('catalogue.session.needsSubstitute')
    : session.instructorName;

  return (
    <>
      <HeroCard
        label={`${formatDateTime(session.startsAt, timeZone)} – ${formatTime(session.endsAt, timeZone)}`}
        figure={session.name}
        caption={instructor ?? undefined}
        badge={session.status === 'cancelled' ? t('catalogue.session.cancelled') : undefined}
      />
      <View className="flex-row gap-3">
        <StatCard
          label={t('desk.roster.booked')}
          value={`${session.bookedCount}/${session.capacity}`}
        />
        <StatCard label={t('desk.roster.arrived')} value={formatNumber(checkedInCount)} />
      </View>
      {now < opensAt && session.bookedCount > 0 && (
        <Banner message={t('desk.verdicts.too_early.detail', { opensAt, timeZone })} />
      )}
    </>
  );
}

function RosterPage({ roster }: { roster: Roster }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { session } = roster;
  const canEdit = hasRole(useClub().staff.role, 'manager') && isEditable(session, now);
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
