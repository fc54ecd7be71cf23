import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatCard } from '@/components/ui/StatCard';
import { isScheduledClass, needsSubstitute } from '@/domain/catalogue/sessions';
import { getCheckInWindow } from '@/domain/desk/attendance';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import type { Roster } from '@/hooks/desk/useRoster';

export function RosterSummary({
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
      {isScheduledClass(session) && (
        <View className="flex-row gap-3">
          <StatCard
            label={t('desk.roster.booked')}
            value={`${session.bookedCount}/${session.capacity}`}
          />
          <StatCard label={t('desk.roster.arrived')} value={formatNumber(checkedInCount)} />
        </View>
      )}
      {now < opensAt && session.bookedCount > 0 && (
        <Banner message={t('desk.verdicts.too_early.detail', { opensAt, timeZone })} />
      )}
    </>
  );
}
