import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAllowance, describePlanPrice } from '@/components/memberships/describeMembership';
import { LoadableView } from '@/components/ui/LoadableView';
import { OptionList, type DescribedOption } from '@/components/ui/OptionList';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/core/time';
import { toPlanSnapshot } from '@/domain/memberships/buildMembership';
import type { MemberChange } from '@/domain/memberships/contracts';
import { getLastPaidCycle } from '@/domain/memberships/periods';
import { getRenewalPlan } from '@/domain/memberships/renewals';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { mapLoadable } from '@/hooks/core/loadable';
import { usePlans } from '@/hooks/memberships/usePlans';
import type { ChangeFormProps } from './types';

function toPlanOption(plan: MembershipPlan): DescribedOption<string> {
  return {
    value: plan.id,
    label: plan.name,
    description: `${describePlanPrice(plan)} · ${describeAllowance(plan)}`,
  };
}

export function ChangePlanForm({
  membership,
  action,
  onSubmit,
}: ChangeFormProps<MemberChange>): ReactNode {
  const { t } = useTranslation();
  const scheduledPlanId = membership.nextPlan?.planId ?? null;
  const [planId, setPlanId] = useState(scheduledPlanId);
  const date = toLocalDate(getLastPaidCycle(membership).periodEnd, membership.timeZone);
  const currentPlan = getRenewalPlan({ ...membership, nextPlan: null });
  const currentOption = {
    value: null,
    label: currentPlan.terms.name,
    description: t('memberships.changePlan.current', {
      price: describePlanPrice(currentPlan.terms),
    }),
  };
  // The current plan is offered again once its terms differ from those that the member holds.
  const otherPlans = mapLoadable(usePlans(membership.businessId), (plans) =>
    plans.filter((plan) => plan.interval !== null && !isEqual(toPlanSnapshot(plan), currentPlan))
  );

  if (otherPlans.data?.length === 0 && scheduledPlanId === null) {
    return <Text color="muted">{t('memberships.changePlan.noOtherPlans')}</Text>;
  }
  return (
    <LoadableView source={otherPlans}>
      {(plans) => (
        <>
          <Text color="muted">{t('memberships.changePlan.message', { date })}</Text>
          {currentPlan.terms.creditsPerPeriod === null && (
            <Text color="muted">{t('memberships.changePlan.unlimitedMessage')}</Text>
          )}
          <OptionList<string | null>
            label={t('memberships.plan')}
            options={[currentOption, ...plans.map(toPlanOption)]}
            value={planId}
            onChange={setPlanId}
          />
          <SubmitButton
            action={action}
            label={t('common.save')}
            isDisabled={planId === scheduledPlanId}
            onPress={() => onSubmit({ kind: 'changePlan', planId })}
          />
        </>
      )}
    </LoadableView>
  );
}
