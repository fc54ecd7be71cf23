import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { RolePill } from '@/components/staff/RolePill';
import { StaffMenu } from '@/components/staff/StaffMenu';
import { StaffMonth } from '@/components/staff/StaffMonth';
import { UpcomingSessionList } from '@/components/staff/UpcomingSessionList';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { PersonHeader } from '@/components/ui/PersonHeader';
import type { StaffMember } from '@/domain/staff/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useStaffMember } from '@/hooks/staff/useStaff';
import { useUpcomingSessions } from '@/hooks/staff/useUpcomingSessions';

function StaffDetail({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useUpcomingSessions(member);

  return (
    <Page
      isWide
      layout="fill"
      title={t('staff.detail.title')}
      actions={member.role === 'owner' ? null : <StaffMenu member={member} />}>
      <UpcomingSessionList
        sessions={sessions}
        emptyMessage={t('staff.detail.noUpcomingMessage')}
        onOpenSession={(sessionId) => navigation.navigate('Roster', { sessionId })}>
        <PersonHeader name={member.displayName} subtitle={member.email}>
          <RolePill staffRole={member.role} />
        </PersonHeader>
        <StaffMonth userId={member.userId} />
      </UpcomingSessionList>
    </Page>
  );
}

export function StaffDetailScreen({ route }: ScreenProps<'StaffDetail'>): ReactNode {
  const { t } = useTranslation();
  const source = useStaffMember(useClub().business.id, route.params.userId);
  return (
    <LoadablePage title={t('staff.detail.title')} source={source}>
      {(member) => <StaffDetail member={member} />}
    </LoadablePage>
  );
}
