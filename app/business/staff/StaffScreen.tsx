import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { InvitationRow } from '@/components/staff/InvitationRow';
import { RolePill } from '@/components/staff/RolePill';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useClub } from '@/hooks/business/useClub';
import { combineLoadables } from '@/hooks/core/loadable';
import { useSentInvitations, useStaff } from '@/hooks/staff/useStaff';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const source = combineLoadables({
    members: useStaff(business.id),
    invitations: useSentInvitations(business.id),
  });
  const canInvite = business.status === 'open';
  const footer = canInvite && (
    <Button label={t('staff.invite.title')} onPress={() => navigation.navigate('InviteStaff')} />
  );

  return (
    <Page title={t('staff.title')} footer={footer}>
      <LoadableView source={source}>
        {({ members, invitations }) => (
          <>
            {invitations.length > 0 && (
              <Section title={t('staff.list.invited')}>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </Section>
            )}
            <Section title={t('staff.list.team')}>
              {members.map(({ userId, displayName, email, role }) => (
                <Row
                  key={userId}
                  title={displayName}
                  subtitle={email}
                  subtitleLineCount={1}
                  leading={<Avatar name={displayName} />}
                  onPress={() => navigation.navigate('StaffDetail', { userId })}>
                  <RolePill staffRole={role} />
                </Row>
              ))}
            </Section>
            {canInvite && members.length + invitations.length === 1 && (
              <EmptyState
                icon={UserPlus}
                title={t('staff.list.emptyTitle')}
                message={t('staff.list.emptyMessage')}
              />
            )}
          </>
        )}
      </LoadableView>
    </Page>
  );
}
