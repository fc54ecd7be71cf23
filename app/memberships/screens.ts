import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { MembershipDetailScreen } from './MembershipDetailScreen';
import { MyMembershipsScreen } from './MyMembershipsScreen';
import type { MembershipsParams } from './params';
import { PlanEditorScreen } from './PlanEditorScreen';
import { PlansScreen } from './PlansScreen';
import { RenewalsScreen } from './RenewalsScreen';
import { SellPlanScreen } from './SellPlanScreen';
import { SubscribeScreen } from './SubscribeScreen';

export const membershipsScreens: ScreenDefinitions<MembershipsParams> = {
  MyMemberships: { component: MyMembershipsScreen, path: 'memberships' },
  MembershipDetail: { component: MembershipDetailScreen, path: 'memberships/:membershipId' },
  Subscribe: { component: SubscribeScreen, path: 'subscribe/:planId' },
  Plans: { component: PlansScreen, path: 'business/plans', minimumRole: 'manager' },
  PlanEditor: { component: PlanEditorScreen, path: 'business/plans/edit', minimumRole: 'manager' },
  Renewals: { component: RenewalsScreen, path: 'business/renewals', minimumRole: 'manager' },
  SellPlan: { component: SellPlanScreen, path: 'business/sell/:clientId', minimumRole: 'manager' },
};
