import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MENU_ITEMS } from '@/app/business/menuItems';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useClub } from '@/hooks/business/useClub';

const MANAGER_SCREENS = ['DayBookings', 'WalkIn', 'Renewals', 'Catalogue', 'Plans'] as const;

const SCREENS_BY_ROLE = {
  instructor: [],
  manager: MANAGER_SCREENS,
  owner: [...MANAGER_SCREENS, 'Staff', 'Finances'],
} as const;

/** The menu's everyday screens, below the tabs of a wide window. */
export function SidebarLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenNames = SCREENS_BY_ROLE[useClub().staff.role];
  if (screenNames.length === 0) return null;

  return (
    <View className="border-t border-line pt-3">
      {screenNames.map((screenName) => {
        const { icon: LinkIcon, textKey } = MENU_ITEMS[screenName];
        return (
          <Touchable
            key={screenName}
            onPress={() => navigation.navigate(screenName)}
            className="min-h-11 flex-row items-center gap-3 px-3">
            <LinkIcon size={22} color={colors.muted} />
            <Text variant="labelStrong" color="muted">
              {t(textKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
