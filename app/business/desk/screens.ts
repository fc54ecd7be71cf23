import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { DayBookingsScreen } from './DayBookingsScreen';
import type { DeskParams } from './params';
import { RosterScreen } from './RosterScreen';
import { WalkInScreen } from './WalkInScreen';

export const deskScreens: ScreenDefinitions<DeskParams> = {
  DayBookings: { component: DayBookingsScreen, path: 'business/bookings', minimumRole: 'manager' },
  Roster: {
    component: RosterScreen,
    path: 'business/rosters/:sessionId',
    minimumRole: 'instructor',
  },
  WalkIn: { component: WalkInScreen, path: 'business/walk-in', minimumRole: 'manager' },
};
