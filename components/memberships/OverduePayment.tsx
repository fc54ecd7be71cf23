import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { showToast } from '@/components/ui/Toast';
import { businessCollection } from '@/domain/business/schemas';
import { toLastDate } from '@/domain/core/time';
import { retryRenewalContract } from '@/domain/memberships/contracts';
import {
  getRenewalPeriod,
  getRenewalPlan,
  isRestoredByPurchase,
} from '@/domain/memberships/renewals';
import { planCollection, type Membership } from '@/domain/memberships/schemas';
import { combineLoadables } from '@/hooks/core/loadable';
import { useCallable } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useNow } from '@/hooks/core/useNow';

/** The ways in which a member can pay an overdue renewal. */
export function OverduePayment({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { planId, terms } = getRenewalPlan(membership);
  const { periodEnd } = getRenewalPeriod(membership, useNow());
  const retry = useCallable(retryRenewalContract);
  const { data, error, reload } = combineLoadables({
    business: useLiveDocument(businessCollection, membership.businessId),
    plan: useLiveDocument(planCollection, planId),
  });
  if (!data) return <ErrorBanner error={error} onRetry={reload} />;

  const { business, plan } = data;
  const amount = { amountCents: terms.priceCents };
  const canRetry = business.payoutsEnabled && membership.cardChargeId !== null;
  const canPurchase =
    business.payoutsEnabled && !plan.archived && isRestoredByPurchase(membership, plan);
  if (!canRetry && !canPurchase) {
    return <Banner message={t('memberships.overdue.atDesk', amount)} />;
  }

  async function retryCharge(): Promise<void> {
    const outcome = await retry.run({ membershipId: membership.id });
    if (outcome.ok) showToast(t('memberships.overdue.paid'));
  }

  return (
    <>
      <ErrorBanner error={retry.error} />
      <DetailRow
        label={t('memberships.terms.paysUntil')}
        value={formatDate(toLastDate(periodEnd, membership.timeZone))}
      />
      {canRetry && (
        <Button
          label={t('memberships.overdue.retry', amount)}
          isLoading={retry.isPending}
          onPress={retryCharge}
        />
      )}
      {canPurchase && (
        <Button
          variant={canRetry ? 'secondary' : 'primary'}
          label={t(canRetry ? 'memberships.overdue.otherCard' : 'memberships.overdue.byCard')}
          onPress={() => navigation.navigate('Subscribe', { planId })}
        />
      )}
    </>
  );
}
