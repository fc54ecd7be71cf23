import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ClientLinkOffers } from '@/components/clients/ClientLinkOffers';
import { CheckoutSummary } from '@/components/memberships/CheckoutSummary';
import { MembershipRow } from '@/components/memberships/MembershipRow';
import { PurchaseResultPage } from '@/components/memberships/PurchaseResultPage';
import { UnconfirmedPurchaseBanner } from '@/components/memberships/UnconfirmedPurchaseBanner';
import { Banner } from '@/components/ui/Banner';
import { LoadablePage } from '@/components/ui/LoadablePage';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { businessCollection, type Business } from '@/domain/business/schemas';
import { findHeldMembership, isRestoredByPurchase } from '@/domain/memberships/renewals';
import { planCollection, type Membership, type MembershipPlan } from '@/domain/memberships/schemas';
import { useHasPendingLinkOffers } from '@/hooks/clients/useLinkOffers';
import { combineLoadables } from '@/hooks/core/loadable';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useMyMembershipsAt } from '@/hooks/memberships/useMemberships';
import {
  useIsSoldOnline,
  usePurchase,
  type PurchaseOutcome,
} from '@/hooks/memberships/usePurchases';

interface CheckoutProps {
  plan: MembershipPlan;
  business: Business;
  memberships: Membership[];
  isSoldOnline: boolean;
}

function Checkout({ plan, business, memberships, isSoldOnline }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const hasPendingLinkOffers = useHasPendingLinkOffers(business.id);
  const [result, setResult] = useState<PurchaseOutcome | null>(null);
  if (result) return <PurchaseResultPage plan={plan} status={result.status} />;

  const acceptsCards = business.payoutsEnabled && isSoldOnline;
  const heldMembership = findHeldMembership(memberships, plan);
  const isOverduePayment = heldMembership && isRestoredByPurchase(heldMembership, plan);

  async function payForPlan(): Promise<void> {
    const outcome = await purchase.run(plan.id);
    if (outcome.ok && outcome.data.status !== 'cancelled') setResult(outcome.data);
  }

  function renderFooter(): ReactNode {
    if (heldMembership && !isOverduePayment && !purchase.isPending) return null;
    if (business.status === 'closed') return <Banner message={t('refusals.business_closed')} />;
    if (plan.archived) return <Banner message={t('refusals.plan_not_on_sale')} />;

    const payLabel = t('memberships.subscribe.pay', { amountCents: plan.priceCents });
    return (
      <>
        {!acceptsCards && <Banner message={t('memberships.subscribe.atDesk')} />}
        {!purchase.isPending && <UnconfirmedPurchaseBanner />}
        <SubmitButton
          action={purchase}
          label={acceptsCards ? payLabel : t('refusals.payments_unavailable')}
          isDisabled={!acceptsCards || hasPendingLinkOffers}
          onPress={payForPlan}
        />
      </>
    );
  }

  return (
    <Page
      title={t(plan.interval ? 'memberships.subscribe.title' : 'memberships.subscribe.buy')}
      footer={renderFooter()}>
      <ClientLinkOffers businessId={business.id} />
      <CheckoutSummary
        plan={plan}
        business={business}
        acceptsCards={acceptsCards}
        overdueMembership={isOverduePayment ? heldMembership : undefined}
      />
      {heldMembership && !purchase.isPending && (
        <Section title={t(`memberships.subscribe.${isOverduePayment ? 'restores' : 'held'}`)}>
          <MembershipRow membership={heldMembership} />
        </Section>
      )}
    </Page>
  );
}

function PlanCheckout({ plan }: { plan: MembershipPlan }): ReactNode {
  const { t } = useTranslation();
  const source = combineLoadables({
    business: useLiveDocument(businessCollection, plan.businessId),
    memberships: useMyMembershipsAt(plan.businessId),
    isSoldOnline: useIsSoldOnline(plan),
  });
  return (
    <LoadablePage title={t('memberships.subscribe.title')} source={source}>
      {(data) => <Checkout plan={plan} {...data} />}
    </LoadablePage>
  );
}

export function SubscribeScreen({ route }: ScreenProps<'Subscribe'>): ReactNode {
  const { t } = useTranslation();
  const plan = useLiveDocument(planCollection, route.params.planId);
  return (
    <LoadablePage title={t('memberships.subscribe.title')} source={plan}>
      {(data) => <PlanCheckout plan={data} />}
    </LoadablePage>
  );
}
