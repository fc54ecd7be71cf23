import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientLinkOffers } from '@/components/clients/ClientLinkOffers';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { SuccessView } from '@/components/ui/SuccessView';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import type { PurchaseOutcome } from '@/hooks/memberships/usePurchases';
import { describeAllowance } from './describeMembership';

const STATUS_ICONS = { refunded: Undo2, unconfirmed: Hourglass };

interface PurchaseResultPageProps {
  plan: MembershipPlan;
  status: PurchaseOutcome['status'];
}

/** Replaces the checkout once money has moved, so that nobody pays twice. */
export function PurchaseResultPage({ plan, status }: PurchaseResultPageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isIncomplete = status === 'refunded' || status === 'unconfirmed';

  // The club's page below this one is scrolled to its plans, so a new one takes its place.
  function openSchedule(): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: 'BusinessPage', params: { businessId: plan.businessId } },
        ],
      })
    );
  }

  const footer = (
    <>
      {!isIncomplete && <Button label={t('memberships.subscribe.book')} onPress={openSchedule} />}
      <Button
        variant={isIncomplete ? 'primary' : 'secondary'}
        label={t('memberships.mine.title')}
        onPress={() => navigation.dispatch(StackActions.popTo('MyMemberships'))}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <View className="grow justify-center gap-4">
        {isIncomplete ? (
          <EmptyState
            icon={STATUS_ICONS[status]}
            title={t(`memberships.subscribe.${status}.title`)}
            message={t(`memberships.subscribe.${status}.message`)}
          />
        ) : (
          <SuccessView
            title={t('memberships.subscribe.granted')}
            message={`${plan.name}\n${describeAllowance(plan)}`}
          />
        )}
        <ClientLinkOffers businessId={plan.businessId} />
      </View>
    </Page>
  );
}
