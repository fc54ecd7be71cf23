import Apple from 'lucide-react-native/icons/apple';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import { BusinessMenuScreen } from '@/app/business/BusinessMenuScreen';
import { TimetableScreen } from '@/app/business/catalogue/TimetableScreen';
import { ClientsScreen } from '@/app/business/clients/ClientsScreen';
import { DashboardScreen } from '@/app/business/dashboard/DashboardScreen';
import { ScannerScreen } from '@/app/business/desk/ScannerScreen';
import { CoachScreen } from '@/app/coach/CoachScreen';
import { FeedScreen } from '@/app/community/FeedScreen';
import { ExploreScreen } from '@/app/explore/ExploreScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { NutritionScreen } from '@/app/nutrition/NutritionScreen';
import { TrainScreen } from '@/app/train/TrainScreen';
import type { Icon } from '@/components/ui/theme';
import { hasRole, type StaffRole } from '@/domain/core/roles';
import type { TabParams } from './params';

interface TabDefinition {
  component: ComponentType;
  icon: Icon;
  path: string;
  /** Absent on the tabs of the member workspace. */
  minimumRole?: StaffRole;
}

export const tabs: Record<keyof TabParams, TabDefinition> = {
  Home: { component: HomeScreen, icon: House, path: '' },
  Train: { component: TrainScreen, icon: Dumbbell, path: 'train' },
  Nutrition: { component: NutritionScreen, icon: Apple, path: 'nutrition' },
  Coach: { component: CoachScreen, icon: MessageCircle, path: 'coach' },
  Community: { component: FeedScreen, icon: Users, path: 'community' },
  Explore: { component: ExploreScreen, icon: Compass, path: 'explore' },
  Dashboard: {
    component: DashboardScreen,
    icon: LayoutDashboard,
    path: 'business',
    minimumRole: 'instructor',
  },
  Timetable: {
    component: TimetableScreen,
    icon: CalendarDays,
    path: 'business/timetable',
    minimumRole: 'instructor',
  },
  Scanner: {
    component: ScannerScreen,
    icon: ScanLine,
    path: 'business/check-in',
    minimumRole: 'instructor',
  },
  Clients: {
    component: ClientsScreen,
    icon: Users,
    path: 'business/clients',
    minimumRole: 'manager',
  },
  BusinessMenu: {
    component: BusinessMenuScreen,
    icon: Menu,
    path: 'business/menu',
    minimumRole: 'instructor',
  },
};

/** An undefined `role` selects the member workspace. */
export function listTabNames(role: StaffRole | undefined): (keyof TabParams)[] {
  return (Object.keys(tabs) as (keyof TabParams)[]).filter((name) => {
    const { minimumRole } = tabs[name];
    return role && minimumRole ? hasRole(role, minimumRole) : !role && !minimumRole;
  });
}
