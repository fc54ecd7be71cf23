import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { isRenewable, listDeskChanges } from '@/domain/memberships/availableChanges';
import type { Membership } from '@/domain/memberships/schemas';
import { useNow } from '@/hooks/core/useNow';
import { useDeskChange } from '@/hooks/memberships/useMembershipChange';
import { DESK_FORMS } from './changes/forms';
import { useChangeSheet } from './changes/useChangeSheet';
import { MembershipPage } from './MembershipPage';

export function DeskMembershipPage({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { clientId, clientName } = membership;
  const { sheet, getAction } = useChangeSheet(membership, useDeskChange(membership), DESK_FORMS);

  return (
    <MembershipPage
      membership={membership}
      title={clientName || t('common.deletedUser')}
      headerAction={
        <IconButton
          icon={User}
          variant="tinted"
          label={t('desk.actions.openClient')}
          onPress={() => navigation.navigate('ClientDetail', { clientId }, { pop: true })}
        />
      }
      actions={listDeskChanges(membership, now).map(getAction)}
      footer={isRenewable(membership) && <Button {...getAction('renew')} />}>
      <Sheet {...sheet} />
    </MembershipPage>
  );
}
