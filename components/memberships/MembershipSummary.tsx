import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { HeroCard } from '@/components/ui/HeroCard';
import { toLastDate } from '@/domain/core/time';
import { getRemainingPause } from '@/domain/memberships/pauses';
import type { Membership } from '@/domain/memberships/schemas';
import { getMembershipDisplayStatus } from '@/domain/memberships/status';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useNow } from '@/hooks/core/useNow';
import { useCoverageText } from '@/hooks/memberships/useCoverageText';
import {
  describeAllowance,
  describeBalance,
  describePlanPrice,
  describeSchedule,
} from './describeMembership';

function MembershipTerms({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const { terms, pause, prepaidPeriods, dueAt, cardChargeId, periodEnd, timeZone } = membership;
  const coverageText = useCoverageText(membership.businessId, terms.coverage);
  const hasPause = getRemainingPause(membership, useNow()) !== null;
  const nextPlan =
    membership.nextPlan ?? prepaidPeriods.find(({ planId }) => planId !== membership.planId);

  return (
    <DividedList>
      <DetailRow label={t('memberships.terms.price')} value={describePlanPrice(terms)} />
      <DetailRow label={t('memberships.terms.includes')} value={describeAllowance(terms)} />
      <DetailRow label={t('memberships.terms.covers')} value={coverageText} />
      {dueAt !== null && (
        <DetailRow
          label={t('memberships.terms.renewal')}
          value={t(cardChargeId === null ? 'memberships.atDesk' : 'memberships.byCard')}
        />
      )}
      {prepaidPeriods.length > 0 && (
        <DetailRow
          label={t('memberships.terms.prepaid')}
          value={t('memberships.terms.prepaidPeriods', {
            count: prepaidPeriods.length,
            date: formatDate(toLastDate(periodEnd, timeZone)),
          })}
          color="success"
        />
      )}
      {nextPlan && (
        <DetailRow
          label={t('memberships.terms.nextPlan')}
          value={`${nextPlan.terms.name} · ${describePlanPrice(nextPlan.terms)}`}
        />
      )}
      {pause && hasPause && (
        <DetailRow
          label={t('memberships.terms.pause')}
          value={formatDateRange(pause)}
          color="warning"
        />
      )}
    </DividedList>
  );
}

export function MembershipSummary({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { terms, creditsLeft, graceEndsAt, timeZone } = membership;
  const status = getMembershipDisplayStatus(membership, useNow());
  const statusText = t(`memberships.statuses.${status}`);

  return (
    <>
      <HeroCard
        label={terms.name}
        figure={status === 'ended' ? statusText : describeBalance(creditsLeft)}
        caption={describeSchedule(membership)}
        badge={status === 'ended' ? undefined : statusText}
      />
      {status === 'overdue' && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message={
            graceEndsAt === null
              ? t('refusals.membership_past_due')
              : t('memberships.detail.gracePeriod', { graceEndsAt, timeZone })
          }
        />
      )}
      <MembershipTerms membership={membership} />
    </>
  );
}
