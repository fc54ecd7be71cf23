import Trash from 'lucide-react-native/icons/trash';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileUp from 'lucide-react-native/icons/file-up';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ProfileBanner } from '@/components/settings/ProfileBanner';
import { LanguageRow, UnitsRow } from '@/components/settings/ProfileChoiceRows';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { DividedList } from '@/components/ui/DividedList';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useHasPaymentVendor } from '@/hooks/payments/useHasPaymentVendor';
import { useWorkspaceStore } from '@/store/workspace';

const MEMBER_LINKS = [
  { screen: 'Goals', icon: Target, labelKey: 'nutrition.goals.title' },
  { screen: 'MyBookings', icon: CalendarCheck, labelKey: 'bookings.mine.title' },
  { screen: 'MyMemberships', icon: IdCard, labelKey: 'memberships.mine.title' },
  { screen: 'ImportHistory', icon: FileUp, labelKey: 'imports.history.title' },
] as const;

function PayoutsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPaymentVendor = useHasPaymentVendor();
  const clubs = useWorkspaceStore((state) => state.clubs);
  const ownedClubs = clubs.filter(({ staff }) => staff.role === 'owner');
  if (ownedClubs.length === 0) return null;

  return (
    <Section title={t('payments.payouts.title')}>
      <DividedList>
        {ownedClubs.map(({ business }) => (
          <MenuRow
            key={business.id}
            icon={Landmark}
            label={business.name}
            description={
              hasPaymentVendor
                ? t(`settings.payouts.${business.payoutsEnabled ? 'enabled' : 'disabled'}`)
                : t('payments.payouts.unavailable.title')
            }
            onPress={() => navigation.navigate('Payouts', { businessId: business.id })}
          />
        ))}
      </DividedList>
    </Section>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.workspace.settings')}>
      <ProfileBanner onEdit={() => navigation.navigate('ProfileEditor')} />
      <DividedList>
        {MEMBER_LINKS.map(({ screen, icon, labelKey }) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </DividedList>
      <Section title={t('settings.preferences')}>
        <DividedList>
          <UnitsRow />
          <LanguageRow />
          <MenuRow
            icon={Bell}
            label={t('settings.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </DividedList>
      </Section>
      <PayoutsSection />
      <Section title={t('settings.account')}>
        <DividedList>
          <SignOutRow />
          <MenuRow
            icon={Trash}
            label={t('settings.deleteAccount.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </DividedList>
      </Section>
    </Page>
  );
}
