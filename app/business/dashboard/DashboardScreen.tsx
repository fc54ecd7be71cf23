import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OccupancyChart } from '@/components/dashboard/OccupancyChart';
import { QuickActions } from '@/components/dashboard/QuickActions';
import { RecentCheckIns } from '@/components/dashboard/RecentCheckIns';
import { RevenueChart, RevenueHero } from '@/components/dashboard/Revenue';
import { SetupChecklist } from '@/components/dashboard/SetupChecklist';
import { InstructorHero, OccupancyHero, TodayStats } from '@/components/dashboard/TodayFigures';
import { TodaySessions } from '@/components/dashboard/TodaySessions';
import { UnstaffedSessionsBanner } from '@/components/dashboard/UnstaffedSessionsBanner';
import { GreetingHeader } from '@/components/navigation/GreetingHeader';
import { OwedRefundsBanner } from '@/components/payments/OwedRefundsBanner';
import { PendingInvitations } from '@/components/staff/PendingInvitations';
import { Banner } from '@/components/ui/Banner';
import { Columns } from '@/components/ui/Columns';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import type { Session } from '@/domain/catalogue/schemas';
import { useClub } from '@/hooks/business/useClub';
import { combineLoadables } from '@/hooks/core/loadable';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { useCountRefresh } from '@/hooks/dashboard/useCountRefresh';
import { useCurrentSessions, useRevenueTrend } from '@/hooks/dashboard/useDashboard';

interface ClubOverviewProps {
  sessions: Session[];
  hero: ReactNode;
  chart: ReactNode;
}

function ClubOverview({ sessions, hero, chart }: ClubOverviewProps): ReactNode {
  const isWideWindow = useIsWideWindow();
  useCountRefresh();

  return (
    <>
      <SetupChecklist />
      <UnstaffedSessionsBanner />
      <OwedRefundsBanner />
      <Columns>
        <>
          {hero}
          <TodayStats sessions={sessions} />
          {isWideWindow && chart}
        </>
        <>
          <QuickActions />
          <TodaySessions sessions={sessions} />
          {!isWideWindow && chart}
          <RecentCheckIns />
        </>
      </Columns>
    </>
  );
}

function OwnerDashboard(): ReactNode {
  const source = combineLoadables({
    sessions: useCurrentSessions('day'),
    trend: useRevenueTrend(),
  });
  return (
    <LoadableView source={source}>
      {({ sessions, trend }) => (
        <ClubOverview
          sessions={sessions}
          hero={<RevenueHero trend={trend} />}
          chart={<RevenueChart trend={trend} />}
        />
      )}
    </LoadableView>
  );
}

function ManagerDashboard(): ReactNode {
  return (
    <LoadableView source={useCurrentSessions('day')}>
      {(sessions) => (
        <ClubOverview
          sessions={sessions}
          hero={<OccupancyHero sessions={sessions} />}
          chart={<OccupancyChart />}
        />
      )}
    </LoadableView>
  );
}

function InstructorDashboard(): ReactNode {
  return (
    <LoadableView source={useCurrentSessions('day')}>
      {(sessions) => (
        <Columns>
          <>
            <InstructorHero sessions={sessions} />
            <QuickActions />
            <TodaySessions sessions={sessions} />
          </>
          <OccupancyChart />
        </Columns>
      )}
    </LoadableView>
  );
}

const DASHBOARD_BY_ROLE = {
  owner: OwnerDashboard,
  manager: ManagerDashboard,
  instructor: InstructorDashboard,
};

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { business, staff } = useClub();
  const Dashboard = DASHBOARD_BY_ROLE[staff.role];
  return (
    <Page header={<GreetingHeader />} isWide>
      <PendingInvitations />
      {business.status === 'closed' && (
        <Banner tone="warning" message={t('refusals.business_closed')} />
      )}
      <Dashboard />
    </Page>
  );
}
