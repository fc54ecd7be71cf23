import type { ReactNode } from 'react';
import { WeekSummary } from '@/components/activity/WeekSummary';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { ClientLinkOffers } from '@/components/clients/ClientLinkOffers';
import { CoachTip } from '@/components/coach/CoachTip';
import { GreetingHeader } from '@/components/navigation/GreetingHeader';
import { NutritionSummary } from '@/components/nutrition/NutritionSummary';
import { PendingInvitations } from '@/components/staff/PendingInvitations';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { TodayRoutineCard } from '@/components/train/TodayRoutineCard';
import { Page } from '@/components/ui/Page';

export function HomeScreen(): ReactNode {
  return (
    <Page header={<GreetingHeader />}>
      <SyncStatusBanner />
      <PendingInvitations />
      <ClientLinkOffers />
      <TodayRoutineCard />
      <WeekSummary />
      <UpcomingBookings />
      <NutritionSummary />
      <CoachTip />
    </Page>
  );
}
