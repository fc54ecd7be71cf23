import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '@/components/ui/DividedList';
import { MenuRow } from '@/components/ui/MenuRow';

export function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedList>
      <MenuRow
        icon={CalendarCheck}
        label={t('bookings.mine.title')}
        onPress={() => navigation.navigate('MyBookings')}
      />
      <MenuRow
        icon={IdCard}
        label={t('memberships.mine.title')}
        onPress={() => navigation.navigate('MyMemberships')}
      />
    </DividedList>
  );
}
