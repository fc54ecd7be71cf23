import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { listMemberChanges } from '@/domain/memberships/availableChanges';
import type { Membership } from '@/domain/memberships/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useMemberChange } from '@/hooks/memberships/useMembershipChange';
import { useChangeSheet } from './changes/useChangeSheet';
import { MEMBER_FORMS } from './changes/forms';
import { MembershipPage } from './MembershipPage';
import { OverduePayment } from './OverduePayment';

export function MemberMembershipPage({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId, businessName, status } = membership;
  const isOwn = useIdentity().userId === membership.userId;
  const { sheet, getAction } = useChangeSheet(
    membership,
    useMemberChange(membership),
    MEMBER_FORMS
  );

  function openClubPage(): void {
    navigation.navigate('BusinessPage', { businessId }, { pop: true });
  }

  function renderFooter(): ReactNode {
    if (status === 'past_due') return <OverduePayment membership={membership} />;
    return (
      status === 'active' && (
        <Button label={t('memberships.subscribe.book')} onPress={openClubPage} />
      )
    );
  }

  return (
    <MembershipPage
      membership={membership}
      title={businessName}
      headerAction={
        <IconButton
          icon={Store}
          variant="tinted"
          label={t('memberships.detail.openClub')}
          onPress={openClubPage}
        />
      }
      actions={isOwn ? listMemberChanges(membership).map(getAction) : []}
      footer={isOwn && renderFooter()}>
      <Sheet {...sheet} />
    </MembershipPage>
  );
}
