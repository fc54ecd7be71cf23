import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityParams } from '@/app/activity/params';
import type { BookingsParams } from '@/app/bookings/params';
import type { BusinessParams } from '@/app/business/params';
import type { AuditParams } from '@/app/business/audit/params';
import type { CatalogueParams } from '@/app/business/catalogue/params';
import type { ClientsParams } from '@/app/business/clients/params';
import type { DeskParams } from '@/app/business/desk/params';
import type { FinancesParams } from '@/app/business/finances/params';
import type { StaffParams } from '@/app/business/staff/params';
import type { CommunityParams } from '@/app/community/params';
import type { ExploreParams } from '@/app/explore/params';
import type { ImportsParams } from '@/app/imports/params';
import type { MembershipsParams } from '@/app/memberships/params';
import type { NoticesParams } from '@/app/notices/params';
import type { NutritionParams } from '@/app/nutrition/params';
import type { SettingsParams } from '@/app/settings/params';
import type { SyncParams } from '@/app/sync/params';
import type { TrainParams } from '@/app/train/params';

// Every param is a string, so that each route can be restored from its link.

export type TabParams = {
  Home: undefined;
  Train: undefined;
  Nutrition: undefined;
  Coach: undefined;
  Community: undefined;
  Explore: undefined;
  Dashboard: undefined;
  Timetable: { date?: string } | undefined;
  Scanner: undefined;
  Clients: { segment?: string; tag?: string } | undefined;
  BusinessMenu: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & ActivityParams &
  BookingsParams &
  BusinessParams &
  AuditParams &
  CatalogueParams &
  ClientsParams &
  DeskParams &
  FinancesParams &
  StaffParams &
  CommunityParams &
  ExploreParams &
  ImportsParams &
  MembershipsParams &
  NoticesParams &
  NutritionParams &
  SettingsParams &
  SyncParams &
  TrainParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootParams {}
  }
}
