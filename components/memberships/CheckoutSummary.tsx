import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import type { Business } from '@/domain/business/schemas';
import { toLastDate, toLocalDate } from '@/domain/core/time';
import { buildPeriod } from '@/domain/memberships/periods';
import { getRenewalPeriod } from '@/domain/memberships/renewals';
import type { Membership, MembershipPlan } from '@/domain/memberships/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';
import { useCoverageText } from '@/hooks/memberships/useCoverageText';
import { describeAllowance, describePlanPrice } from './describeMembership';

interface CheckoutSummaryProps {
  plan: MembershipPlan;
  business: Business;
  acceptsCards: boolean;
  /** The overdue membership that this purchase pays, instead of starting a new one. */
  overdueMembership: Membership | undefined;
}

export function CheckoutSummary({
  plan,
  business,
  acceptsCards,
  overdueMembership,
}: CheckoutSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const coverageText = useCoverageText(business.id, plan.coverage);
  const { timeZone } = business;
  const { periodEnd } = overdueMembership
    ? getRenewalPeriod(overdueMembership, now)
    : buildPeriod(toLocalDate(now, timeZone), plan, timeZone);
  const isPack = plan.interval === null;
  const endDate = isPack ? toLastDate(periodEnd, timeZone) : toLocalDate(periodEnd, timeZone);
  const renewalTerms = t(`memberships.subscribe.${acceptsCards ? 'recurringTerms' : 'deskTerms'}`);

  return (
    <>
      <HeroCard label={plan.name} figure={describePlanPrice(plan)} caption={business.name} />
      <DividedList>
        <DetailRow label={t('memberships.terms.includes')} value={describeAllowance(plan)} />
        <DetailRow label={t('memberships.terms.covers')} value={coverageText} />
        <DetailRow
          label={t(isPack ? 'memberships.terms.validUntil' : 'memberships.terms.nextPayment')}
          value={formatDate(endDate)}
        />
      </DividedList>
      <Text variant="label" color="muted">
        {isPack ? t('memberships.subscribe.packTerms') : renewalTerms}
      </Text>
      {!isPack && plan.creditsPerPeriod !== null && (
        <Text variant="label" color="muted">
          {t('memberships.subscribe.creditTerms')}
        </Text>
      )}
    </>
  );
}
