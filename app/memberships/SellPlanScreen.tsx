import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { MembershipRow } from '@/components/memberships/MembershipRow';
import { PlanRow } from '@/components/memberships/PlanRow';
import { DeskPaymentForm } from '@/components/memberships/DeskPaymentForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadableView } from '@/components/ui/LoadableView';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { toLastDate } from '@/domain/core/time';
import { sellPlanContract } from '@/domain/memberships/contracts';
import { buildPeriod } from '@/domain/memberships/periods';
import { findHeldMembership } from '@/domain/memberships/renewals';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import type { DeskMethod } from '@/domain/payments/schemas';
import { useClub } from '@/hooks/business/useClub';
import { combineLoadables } from '@/hooks/core/loadable';
import { useCallable } from '@/hooks/core/useAction';
import { useLiveDocument } from '@/hooks/core/useLiveData';
import { useToday } from '@/hooks/core/useNow';
import { useClientLiveMemberships } from '@/hooks/memberships/useMemberships';
import { usePlans } from '@/hooks/memberships/usePlans';

function PlanChooser({ client, plans }: { client: Client; plans: MembershipPlan[] }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const { id: businessId, timeZone } = useClub().business;
  const today = useToday(timeZone);
  const sale = useCallable(sellPlanContract);
  const [chosenPlan, setChosenPlan] = useState<MembershipPlan | null>(null);

  function closeSheet(): void {
    setChosenPlan(null);
    sale.reset();
  }

  async function sellPlan(plan: MembershipPlan, method: DeskMethod): Promise<void> {
    const outcome = await sale.run({ businessId, clientId: client.id, planId: plan.id, method });
    if (!outcome.ok) return;
    closeSheet();
    showToast(t('memberships.sell.sold', { planName: plan.name, name: client.name }));
    closeScreen();
  }

  return (
    <Section title={t('memberships.sell.choose', { name: client.name })}>
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} onPress={() => setChosenPlan(plan)} />
      ))}
      {plans.length === 0 && (
        <EmptyState
          icon={Ticket}
          title={t('memberships.sell.empty')}
          action={{
            label: t('memberships.editor.newTitle'),
            onPress: () => navigation.navigate('PlanEditor'),
          }}
        />
      )}
      {chosenPlan && (
        <Sheet isOpen title={client.name} onClose={closeSheet}>
          <DeskPaymentForm
            terms={chosenPlan}
            lastDate={toLastDate(buildPeriod(today, chosenPlan, timeZone).periodEnd, timeZone)}
            action={sale}
            onSubmit={(method) => sellPlan(chosenPlan, method)}
          />
        </Sheet>
      )}
    </Section>
  );
}

export function SellPlanScreen({ route }: ScreenProps<'SellPlan'>): ReactNode {
  const { t } = useTranslation();
  const { business } = useClub();
  const { clientId } = route.params;
  const source = combineLoadables({
    client: useLiveDocument(clientCollection, clientId),
    plans: usePlans(business.id),
    memberships: useClientLiveMemberships(business.id, clientId),
  });

  return (
    <Page title={t('memberships.sell.title')}>
      <LoadableView source={source}>
        {({ client, plans, memberships }) => (
          <>
            {memberships.length > 0 && (
              <Section title={t('memberships.sell.held')}>
                {memberships.map((membership) => (
                  <MembershipRow key={membership.id} membership={membership} />
                ))}
              </Section>
            )}
            <PlanChooser
              client={client}
              plans={plans.filter((plan) => !findHeldMembership(memberships, plan))}
            />
          </>
        )}
      </LoadableView>
    </Page>
  );
}
