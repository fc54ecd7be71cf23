import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubBanner } from '@/components/business/ClubBanner';
import { LeaveBusinessRow } from '@/components/staff/LeaveBusinessRow';
import { Columns } from '@/components/ui/Columns';
import { DividedList } from '@/components/ui/DividedList';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { hasRole } from '@/domain/core/roles';
import { useClub } from '@/hooks/business/useClub';

const MENU_ITEMS = {
  DayBookings: { icon: ClipboardList, textKey: 'business.menu.dayBookings' },
  WalkIn: { icon: UserPlus, textKey: 'desk.walkIn.title' },
  Renewals: { icon: RefreshCw, textKey: 'memberships.renewals.title' },
  BusinessProfile: { icon: Store, textKey: 'business.profile.title' },
  Catalogue: { icon: LayoutGrid, textKey: 'catalogue.title' },
  Plans: { icon: Ticket, textKey: 'memberships.plans.title' },
  Staff: { icon: IdCard, textKey: 'staff.title' },
  Finances: { icon: Wallet, textKey: 'finances.title' },
  AuditLog: { icon: ScrollText, textKey: 'audit.title' },
  Ownership: { icon: KeyRound, textKey: 'staff.ownership' },
  Settings: { icon: Settings, textKey: 'common.workspace.settings' },
} as const;

function ScreenRow({ screen }: { screen: keyof typeof MENU_ITEMS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, textKey } = MENU_ITEMS[screen];
  return <MenuRow icon={icon} label={t(textKey)} onPress={() => navigation.navigate(screen)} />;
}

function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <DividedList>{children}</DividedList>
    </Section>
  );
}

export function BusinessMenuScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, staff } = useClub();
  const isOwner = staff.role === 'owner';

  return (
    <Page isWide title={t('common.tabs.BusinessMenu')}>
      <ClubBanner />
      <Columns>
        {hasRole(staff.role, 'manager') && (
          <>
            <MenuGroup title={t('business.menu.groups.desk')}>
              <ScreenRow screen="DayBookings" />
              <ScreenRow screen="WalkIn" />
              <ScreenRow screen="Renewals" />
            </MenuGroup>
            <MenuGroup title={t('business.menu.groups.club')}>
              <ScreenRow screen="BusinessProfile" />
              <ScreenRow screen="Catalogue" />
              <ScreenRow screen="Plans" />
              <ScreenRow screen="Staff" />
            </MenuGroup>
          </>
        )}
        <>
          {isOwner && (
            <MenuGroup title={t('business.menu.groups.owner')}>
              <ScreenRow screen="Finances" />
              <MenuRow
                icon={Landmark}
                label={t('payments.payouts.title')}
                description={
                  business.payoutsEnabled ? undefined : t('refusals.payments_unavailable')
                }
                onPress={() => navigation.navigate('Payouts', { businessId: business.id })}
              />
              <ScreenRow screen="AuditLog" />
              <ScreenRow screen="Ownership" />
            </MenuGroup>
          )}
          <MenuGroup title={t('business.menu.groups.account')}>
            <ScreenRow screen="Settings" />
            {!isOwner && <LeaveBusinessRow />}
          </MenuGroup>
        </>
      </Columns>
    </Page>
  );
}
