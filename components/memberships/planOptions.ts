import type { DescribedOption } from '@/components/ui/OptionList';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { describeAllowance, describePrice } from '@/utility/describeMembership';

export function toPlanOption(plan: MembershipPlan): DescribedOption<string> {
  return {
    value: plan.id,
    label: plan.name,
    description: `${describePrice(plan)} · ${describeAllowance(plan)}`,
  };
}
