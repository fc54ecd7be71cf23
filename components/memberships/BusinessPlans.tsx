import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Text } from '@/components/ui/Text';
import type { Business } from '@/domain/business/schemas';
import { findHeldMembership } from '@/domain/memberships/renewals';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { combineLoadables } from '@/hooks/core/loadable';
import { useMyMembershipsAt } from '@/hooks/memberships/useMemberships';
import { usePlans } from '@/hooks/memberships/usePlans';
import { describePlanPrice } from './describeMembership';
import { MembershipRow } from './MembershipRow';
import { PlanFeatures } from './PlanFeatures';

function PlanCard({
  plan,
  acceptsCards,
}: {
  plan: MembershipPlan;
  acceptsCards: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const purchaseLabel = t(`memberships.subscribe.${plan.interval ? 'title' : 'buy'}`);
  const label = acceptsCards ? purchaseLabel : t('memberships.atDesk');

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{plan.name}</Text>
          <Text variant="labelStrong" color="brand">
            {describePlanPrice(plan)}
          </Text>
        </View>
        <Button
          size="small"
          variant="tinted"
          label={label}
          accessibilityLabel={`${label}: ${plan.name}`}
          onPress={() => navigation.navigate('Subscribe', { planId: plan.id })}
        />
      </View>
      <PlanFeatures plan={plan} />
    </Card>
  );
}

/** The user's memberships at a business, followed by the plans that they can buy. */
export function BusinessPlans({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const source = combineLoadables({
    plans: usePlans(business.id),
    memberships: useMyMembershipsAt(business.id),
  });

  return (
    <LoadableView source={source}>
      {({ plans, memberships }) => (
        <View className="gap-3">
          {memberships.map((membership) => (
            <MembershipRow key={membership.id} membership={membership} />
          ))}
          {plans
            .filter((plan) => !findHeldMembership(memberships, plan))
            .map((plan) => (
              <PlanCard key={plan.id} plan={plan} acceptsCards={business.payoutsEnabled} />
            ))}
          {plans.length === 0 && (
            <EmptyState
              icon={Ticket}
              title={t('memberships.plans.noneOnSale')}
              message={t('memberships.plans.noneOnSaleHint')}
            />
          )}
        </View>
      )}
    </LoadableView>
  );
}
