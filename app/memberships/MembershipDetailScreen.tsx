import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DeskMembershipPage } from '@/components/memberships/DeskMembershipPage';
import { MemberMembershipPage } from '@/components/memberships/MemberMembershipPage';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { hasRole } from '@/domain/core/roles';
import { membershipCollection } from '@/domain/memberships/schemas';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';

export function MembershipDetailScreen({ route }: ScreenProps<'MembershipDetail'>): ReactNode {
  const { t } = useTranslation();
  const source = useLiveDocument(membershipCollection, route.params.membershipId);
  const club = useWorkspaceStore(selectActiveClub);
  const managedBusinessId = club && hasRole(club.staff.role, 'manager') ? club.business.id : null;

  return (
    <LoadablePage title={t('memberships.detail.title')} source={source}>
      {(membership) =>
        membership.businessId === managedBusinessId ? (
          <DeskMembershipPage membership={membership} />
        ) : (
          <MemberMembershipPage membership={membership} />
        )
      }
    </LoadablePage>
  );
}
