import { activityScreens } from '@/app/activity/screens';
import { bookingsScreens } from '@/app/bookings/screens';
import { businessScreens } from '@/app/business/screens';
import { auditScreens } from '@/app/business/audit/screens';
import { catalogueScreens } from '@/app/business/catalogue/screens';
import { clientsScreens } from '@/app/business/clients/screens';
import { deskScreens } from '@/app/business/desk/screens';
import { financesScreens } from '@/app/business/finances/screens';
import { staffScreens } from '@/app/business/staff/screens';
import { communityScreens } from '@/app/community/screens';
import { exploreScreens } from '@/app/explore/screens';
import { importsScreens } from '@/app/imports/screens';
import { membershipsScreens } from '@/app/memberships/screens';
import { noticesScreens } from '@/app/notices/screens';
import { nutritionScreens } from '@/app/nutrition/screens';
import { settingsScreens } from '@/app/settings/screens';
import { syncScreens } from '@/app/sync/screens';
import { trainScreens } from '@/app/train/screens';
import type { RootParams } from './params';
import type { ScreenDefinitions } from './screenDefinition';

/** Every screen that is pushed above the tabs. */
export const screens: ScreenDefinitions<Omit<RootParams, 'Tabs'>> = {
  ...activityScreens,
  ...bookingsScreens,
  ...businessScreens,
  ...auditScreens,
  ...catalogueScreens,
  ...clientsScreens,
  ...deskScreens,
  ...financesScreens,
  ...staffScreens,
  ...communityScreens,
  ...exploreScreens,
  ...importsScreens,
  ...membershipsScreens,
  ...noticesScreens,
  ...nutritionScreens,
  ...settingsScreens,
  ...syncScreens,
  ...trainScreens,
};
