import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { InviteStaffScreen } from './InviteStaffScreen';
import { OwnershipScreen } from './OwnershipScreen';
import type { StaffParams } from './params';
import { RemoveStaffScreen } from './RemoveStaffScreen';
import { StaffDetailScreen } from './StaffDetailScreen';
import { StaffScreen } from './StaffScreen';

export const staffScreens: ScreenDefinitions<StaffParams> = {
  Staff: { component: StaffScreen, path: 'business/staff', minimumRole: 'owner' },
  InviteStaff: { component: InviteStaffScreen, path: 'business/invite', minimumRole: 'owner' },
  StaffDetail: {
    component: StaffDetailScreen,
    path: 'business/staff/:userId',
    minimumRole: 'owner',
  },
  RemoveStaff: {
    component: RemoveStaffScreen,
    path: 'business/staff/:userId/remove',
    minimumRole: 'owner',
  },
  Ownership: { component: OwnershipScreen, path: 'business/ownership', minimumRole: 'owner' },
};
