import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LoadableView } from '@/components/ui/LoadableView';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Timeline } from '@/domain/activity/timeline';
import { getCalendarRange, getWeekday, listDates } from '@/domain/core/time';
import { useTimeline } from '@/hooks/activity/useTimeline';
import { useWeekProgress } from '@/hooks/activity/useWeekProgress';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useToday } from '@/hooks/core/useNow';
import { DayMarker } from './DayMarker';

const SUMMARY_TOTALS = ['durationMin', 'volumeKg', 'distanceKm'] as const;

function CurrentWeek({ timeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const today = useToday();
  const { totals, totalTexts, streakText } = useWeekProgress(timeline, today);
  const summary = SUMMARY_TOTALS.filter((name) => totals[name] > 0).map((name) => totalTexts[name]);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section">{totalTexts.workoutCount}</Text>
        {streakText ? <Pill tone="warning" icon={Flame} label={streakText} /> : null}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {listDates(getCalendarRange(today, 'week')).map((day) => (
          <View key={day} className="items-center gap-0.5">
            <Text variant="caption" color="muted">
              {formatWeekday(getWeekday(day), 'narrow')}
            </Text>
            <DayMarker
              day={day}
              hasLog={timeline.listDayLogs(day).length > 0}
              isToday={day === today}
            />
          </View>
        ))}
      </View>
      <Text variant="label" color="muted">
        {totals.workoutCount > 0 ? summary.join(' · ') : t('activity.week.empty')}
      </Text>
    </>
  );
}

/** Home's view of the week so far. */
export function WeekSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeline = useTimeline();
  const link = {
    label: t('activity.progress.title'),
    onPress: () => navigation.navigate('Progress'),
  };

  return (
    <Section title={t('activity.week.thisWeek')} link={link}>
      <LoadableView source={timeline}>
        {(data) => (
          <Card onPress={() => navigation.navigate('History')}>
            <CurrentWeek timeline={data} />
          </Card>
        )}
      </LoadableView>
    </Section>
  );
}
