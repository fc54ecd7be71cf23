import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationHelpers,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MENU_ITEMS } from '@/app/business/menuItems';
import { Sidebar, SidebarItem } from '@/components/navigation/Sidebar';
import { useClub } from '@/hooks/business/useClub';
import { useIsWideWindow } from '@/hooks/core/useIsWideWindow';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';
import type { RootParams } from './params';
import { listTabNames, tabs } from './tabs';

const MANAGER_SCREENS = ['DayBookings', 'WalkIn', 'Renewals', 'Catalogue', 'Plans'] as const;

/** The menu's everyday screens, which the sidebar lists below the tabs. */
const SCREENS_BY_ROLE = {
  instructor: [],
  manager: MANAGER_SCREENS,
  owner: [...MANAGER_SCREENS, 'Staff', 'Finances'],
} as const;

interface RootStackProps {
  state: NavigationState;
  navigation: NavigationHelpers<RootParams>;
}

export function useHasSidebar(): boolean {
  const isBusinessWorkspace = useWorkspaceStore(selectActiveClub) !== null;
  return useIsWideWindow() && isBusinessWorkspace;
}

function WorkspaceSidebar({ state, navigation }: RootStackProps): ReactNode {
  const { t } = useTranslation();
  const { business, staff } = useClub();
  const tabNames = listTabNames(staff.role);
  const screenNames = SCREENS_BY_ROLE[staff.role];

  const [tabsRoute, firstPushedRoute] = state.routes;
  const focusedTabName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  const activeName =
    screenNames.find((name) => name === firstPushedRoute?.name) ??
    tabNames.find((name) => name === focusedTabName) ??
    tabNames[0];

  function openTab(name: string): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
  }

  /** Replaces the pushed screens, so that the stack does not grow with each press. */
  function openScreen(name: string): void {
    const routes = [...state.routes.slice(0, 1), { name }];
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  }

  return (
    <Sidebar title={business.name}>
      {tabNames.map((name) => (
        <SidebarItem
          key={name}
          icon={tabs[name].icon}
          label={t(`common.tabs.${name}`)}
          isActive={name === activeName}
          onPress={() => openTab(name)}
        />
      ))}
      {screenNames.length > 0 && <View className="my-3 border-t border-line" />}
      {screenNames.map((name) => (
        <SidebarItem
          key={name}
          icon={MENU_ITEMS[name].icon}
          label={t(MENU_ITEMS[name].textKey)}
          isActive={name === activeName}
          onPress={() => openScreen(name)}
        />
      ))}
    </Sidebar>
  );
}

/** Shows the sidebar beside every screen of the business workspace on a wide window. */
export function SidebarLayout({
  children,
  ...rootStack
}: RootStackProps & { children: ReactNode }): ReactNode {
  const hasSidebar = useHasSidebar();
  return (
    <View className="flex-1 flex-row">
      {hasSidebar && <WorkspaceSidebar {...rootStack} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
