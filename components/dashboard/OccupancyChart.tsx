import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, type Bar } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { LoadableView } from '@/components/ui/LoadableView';
import { Section } from '@/components/ui/Section';
import type { Session } from '@/domain/catalogue/schemas';
import { getOccupancyRatio } from '@/domain/catalogue/sessions';
import { getWeekday, toLocalDate, WEEKDAYS } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useCurrentSessions } from '@/hooks/dashboard/useDashboard';

export function OccupancyChart(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday, formatPercent } = useFormatter();
  const { timeZone } = useClub().business;
  const weekSessions = useCurrentSessions('week');
  const title = t('dashboard.occupancy.chart');
  const link = {
    label: t('common.tabs.Timetable'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Timetable' }),
  };

  function buildBars(sessions: Session[]): Bar[] {
    const sessionsByWeekday = groupBy(sessions, ({ startsAt }) =>
      getWeekday(toLocalDate(startsAt, timeZone))
    );
    return WEEKDAYS.map((weekday) => {
      const ratio = getOccupancyRatio(sessionsByWeekday[weekday] ?? []) ?? 0;
      return {
        label: formatWeekday(weekday, 'short'),
        value: ratio,
        valueLabel: formatPercent(ratio),
      };
    });
  }

  return (
    <Section title={title} link={link}>
      <Card>
        <LoadableView source={weekSessions}>
          {(sessions) => (
            <BarChart
              title={title}
              bars={buildBars(sessions)}
              maxValue={1}
              emptyMessage={t('dashboard.occupancy.empty')}
            />
          )}
        </LoadableView>
      </Card>
    </Section>
  );
}
