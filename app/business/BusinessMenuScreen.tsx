import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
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
import { MENU_ITEMS } from './menuItems';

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
              <ScreenRow screen="OwedRefunds" />
            </MenuGroup>
            <MenuGroup title={t('business.menu.groups.club')}>
              <ScreenRow screen="BusinessProfile" />
              <ScreenRow screen="Catalogue" />
              <ScreenRow screen="Plans" />
            </MenuGroup>
          </>
        )}
        <>
          {isOwner && (
            <MenuGroup title={t('business.menu.groups.owner')}>
              <ScreenRow screen="Staff" />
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
