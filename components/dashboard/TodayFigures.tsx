import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatCard } from '@/components/ui/StatCard';
import type { Session } from '@/domain/catalogue/schemas';
import { getOccupancyRatio, isScheduledClass } from '@/domain/catalogue/sessions';
import { useClub } from '@/hooks/business/useClub';
import { useClientCount } from '@/hooks/clients/useClients';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useRenewalCount } from '@/hooks/memberships/useRenewals';

const MISSING_VALUE = '–';

interface FigureProps {
  sessions: Session[];
}

interface Figure {
  label: string;
  value: string;
  caption: string;
  onPress(): void;
}

function useOccupancyFigure(sessions: Session[]): Figure {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const classes = sessions.filter(isScheduledClass);
  const bookedCount = sumBy(classes, (session) => session.bookedCount);
  const capacity = sumBy(classes, (session) => session.capacity);
  const ratio = getOccupancyRatio(classes);
  const hasClasses = ratio !== null;
  return {
    label: t('dashboard.occupancy.title'),
    value: hasClasses ? formatPercent(ratio) : MISSING_VALUE,
    caption: hasClasses
      ? t('dashboard.occupancy.seats', { bookedCount, capacity })
      : t('dashboard.occupancy.noClasses'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Timetable' }),
  };
}

export function OccupancyHero({ sessions }: FigureProps): ReactNode {
  const { value, ...occupancy } = useOccupancyFigure(sessions);
  return <HeroCard {...occupancy} figure={value} />;
}

export function InstructorHero({ sessions }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const { caption, onPress } = useOccupancyFigure(sessions);
  return (
    <HeroCard
      label={t('dashboard.sessions.own')}
      figure={String(sessions.length)}
      caption={caption}
      onPress={onPress}
    />
  );
}

export function TodayStats({ sessions }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const isOwner = useClub().staff.role === 'owner';
  const occupancy = useOccupancyFigure(sessions);
  const newClientCount = useClientCount({ segment: 'new', tag: null });
  const overdueCount = useRenewalCount('overdue');

  function formatCount(count: number | undefined): string {
    return count === undefined ? MISSING_VALUE : formatNumber(count);
  }

  // A manager's hero card already shows the occupancy.
  const waitlist: Figure = {
    label: t('dashboard.waitlist.title'),
    value: formatCount(sumBy(sessions, (session) => session.waitlistCount)),
    caption: t('dashboard.waitlist.caption'),
    onPress: occupancy.onPress,
  };

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <StatCard
          label={t('dashboard.bookings.title')}
          value={formatCount(sumBy(sessions, (session) => session.bookedCount))}
          caption={t('dashboard.bookings.caption', { count: sessions.length })}
          onPress={() => navigation.navigate('DayBookings')}
        />
        <StatCard {...(isOwner ? occupancy : waitlist)} />
      </View>
      <View className="flex-row gap-3">
        <StatCard
          label={t('dashboard.newClients.title')}
          value={formatCount(newClientCount)}
          caption={t('dashboard.newClients.caption')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Clients', params: { segment: 'new' } })
          }
        />
        <StatCard
          label={t('dashboard.overdue.title')}
          value={formatCount(overdueCount)}
          caption={t('dashboard.overdue.caption')}
          onPress={() => navigation.navigate('Renewals')}
        />
      </View>
    </View>
  );
}
