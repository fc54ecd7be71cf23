import { sortBy } from 'es-toolkit/array';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ClientLinkOffers } from '@/components/clients/ClientLinkOffers';
import { MembershipRow } from '@/components/memberships/MembershipRow';
import { UnconfirmedPurchaseBanner } from '@/components/memberships/UnconfirmedPurchaseBanner';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import type { Membership } from '@/domain/memberships/schemas';
import { useMyMemberships } from '@/hooks/memberships/useMemberships';
import { useRestorePurchases } from '@/hooks/memberships/usePurchases';
import { useHasPaymentVendor } from '@/hooks/payments/useHasPaymentVendor';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';

const STATUS_ORDER: Membership['status'][] = ['past_due', 'active', 'cancelled'];

function RestorePurchasesButton(): ReactNode {
  const { t } = useTranslation();
  const restore = useRestorePurchases();

  async function restorePurchases(): Promise<void> {
    const outcome = await restore.run();
    if (!outcome.ok) return;
    const count = outcome.data;
    showToast(
      count > 0 ? t('memberships.mine.restored', { count }) : t('memberships.mine.upToDate')
    );
  }

  return (
    <SubmitButton
      action={restore}
      variant="secondary"
      label={t('memberships.mine.restore')}
      onPress={restorePurchases}
    />
  );
}

export function MyMembershipsScreen({ navigation }: ScreenProps<'MyMemberships'>): ReactNode {
  const { t } = useTranslation();
  const memberships = useMyMemberships();
  const hasPaymentVendor = useHasPaymentVendor();
  const isMemberWorkspace = useWorkspaceStore(selectActiveClub) === null;
  const sortedMemberships =
    memberships.data && sortBy(memberships.data, [({ status }) => STATUS_ORDER.indexOf(status)]);
  const exploreAction = {
    label: t('memberships.mine.explore'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
  };

  return (
    <Page
      title={t('memberships.mine.title')}
      layout="fill"
      footer={hasPaymentVendor && <RestorePurchasesButton />}>
      <List
        source={{ ...memberships, data: sortedMemberships }}
        renderItem={(membership) => <MembershipRow membership={membership} hasBusinessName />}
        header={
          <>
            <UnconfirmedPurchaseBanner />
            <ClientLinkOffers />
          </>
        }
        empty={{
          icon: IdCard,
          title: t('memberships.mine.empty'),
          message: t('memberships.mine.emptyHint'),
          action: isMemberWorkspace ? exploreAction : undefined,
        }}
      />
    </Page>
  );
}
