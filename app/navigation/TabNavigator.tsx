import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MountOnFirstFocus } from '@/components/navigation/MountOnFirstFocus';
import { TabBar } from '@/components/navigation/TabBar';
import { ActiveWorkoutBar } from '@/components/train/ActiveWorkoutBar';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';
import type { TabParams } from './params';
import { useHasSidebar } from './SidebarLayout';
import { listTabNames, tabs } from './tabs';

const Tab = createBottomTabNavigator<TabParams>();

/** The tabs of the current workspace. */
export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const club = useWorkspaceStore(selectActiveClub);
  const hasSidebar = useHasSidebar();

  function renderTabBar(props: BottomTabBarProps): ReactNode {
    if (hasSidebar) return null;
    return <TabBar {...props}>{club === null && <ActiveWorkoutBar />}</TabBar>;
  }

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={({ children }) => <MountOnFirstFocus>{children}</MountOnFirstFocus>}
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}>
      {listTabNames(club?.staff.role).map((name) => {
        const { component, icon: TabIcon } = tabs[name];
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
