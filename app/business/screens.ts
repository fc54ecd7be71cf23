import type { ScreenDefinitions } from '@/app/navigation/screenDefinition';
import { BusinessProfileScreen } from './BusinessProfileScreen';
import { BusinessWizardScreen } from './BusinessWizardScreen';
import { ClosedDatesScreen } from './ClosedDatesScreen';
import type { BusinessParams } from './params';

export const businessScreens: ScreenDefinitions<BusinessParams> = {
  BusinessWizard: { component: BusinessWizardScreen, path: 'new-business' },
  BusinessProfile: {
    component: BusinessProfileScreen,
    path: 'business/profile',
    minimumRole: 'manager',
  },
  ClosedDates: {
    component: ClosedDatesScreen,
    path: 'business/closed-dates',
    minimumRole: 'manager',
  },
};
