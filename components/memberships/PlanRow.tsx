import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { describeAllowance, describePlanPrice } from './describeMembership';
import { PlanIcon } from './PlanIcon';

interface PlanRowProps {
  plan: MembershipPlan;
  actions?: ReactNode;
  onPress(): void;
}

export function PlanRow({ plan, ...row }: PlanRowProps): ReactNode {
  return (
    <Row
      {...row}
      title={plan.name}
      subtitle={describeAllowance(plan)}
      leading={<PlanIcon terms={plan} isMuted={plan.archived} />}>
      <Pill label={describePlanPrice(plan)} />
    </Row>
  );
}
