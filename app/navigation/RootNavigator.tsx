import { DeletedAccountWatcher } from '@/components/settings/DeletedAccountWatcher';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BookingSync } from '@/components/bookings/BookingSync';
import { PurchaseRecovery } from '@/components/memberships/PurchaseRecovery';
import { StorageFailureBanner } from '@/components/navigation/StorageFailureBanner';
import { InboxButton } from '@/components/notices/InboxButton';
import { NotificationScheduler } from '@/components/notices/NotificationScheduler';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DefaultHeaderActionContext } from '@/components/ui/Page';
import { hasRole } from '@/domain/core/roles';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';
import { linking } from './linking';
import type { RootParams } from './params';
import { screens } from './screens';
import { SidebarLayout } from './SidebarLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactNode {
  const club = useWorkspaceStore(selectActiveClub);
  // An unregistered screen leaves the stack, so losing a role closes its screens at once.
  const permittedScreens = Object.entries(screens).filter(
    ([, { minimumRole }]) => !minimumRole || (club && hasRole(club.staff.role, minimumRole))
  );

  return (
    <GestureHandlerRootView>
      <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
        <BottomSheetModalProvider>
          <DefaultHeaderActionContext value={<InboxButton />}>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              layout={({ state, navigation, children }) => (
                <SidebarLayout state={state} navigation={navigation}>
                  {children}
                </SidebarLayout>
              )}>
              <Stack.Group navigationKey={club?.business.id ?? 'member'}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {permittedScreens.map(([name, { component }]) => (
                  <Stack.Screen
                    key={name}
                    name={name as keyof RootParams}
                    component={component as ComponentType}
                  />
                ))}
              </Stack.Group>
            </Stack.Navigator>
          </DefaultHeaderActionContext>
          <StorageFailureBanner />
          <ConfirmSheet />
          <NotificationScheduler />
          <PurchaseRecovery />
          <BookingSync />
          <DeletedAccountWatcher />
        </BottomSheetModalProvider>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}
