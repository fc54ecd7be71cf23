import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyWeightRow } from '@/components/activity/BodyWeightRow';
import { FigureGrid } from '@/components/activity/FigureGrid';
import { MuscleSets } from '@/components/activity/MuscleSets';
import { RecentExercises } from '@/components/activity/RecentExercises';
import { WeeklyGoalCard } from '@/components/activity/WeeklyGoalCard';
import { WeeklyTrend } from '@/components/activity/WeeklyTrend';
import { WeeklyVolumeChart, type WeekProps } from '@/components/activity/WeeklyVolumeChart';
import { DownloadFailureBanner } from '@/components/sync/DownloadFailureBanner';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { getCalendarRange } from '@/domain/core/time';
import { useTimeline } from '@/hooks/activity/useTimeline';
import { useWeekProgress } from '@/hooks/activity/useWeekProgress';
import { useToday } from '@/hooks/core/useNow';

function WeekTotals({ timeline, date }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const { totalTexts } = useWeekProgress(timeline, date);
  return (
    <FigureGrid
      figures={[
        { label: t('activity.figures.distance'), text: totalTexts.distanceKm },
        { label: t('activity.figures.volume'), text: totalTexts.volumeKg },
      ]}
    />
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useTimeline();
  const today = useToday();
  const [date, setDate] = useState(today);
  const isCurrentWeek = getCalendarRange(date, 'week').to >= today;

  return (
    <Page
      title={t('activity.progress.title')}
      toolbar={<PeriodPager unit="week" date={date} maximumDate={today} onChange={setDate} />}>
      <DownloadFailureBanner />
      <LoadableView source={source}>
        {(timeline) => (
          <>
            <WeeklyGoalCard timeline={timeline} date={date} isCurrentWeek={isCurrentWeek} />
            <WeeklyVolumeChart timeline={timeline} date={date} />
            <WeekTotals timeline={timeline} date={date} />
            <WeeklyTrend timeline={timeline} date={date} />
            <MuscleSets timeline={timeline} date={date} />
            <BodyWeightRow />
            <RecentExercises timeline={timeline} />
          </>
        )}
      </LoadableView>
    </Page>
  );
}
