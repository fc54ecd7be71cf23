import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { PlanRow } from '@/components/memberships/PlanRow';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { setPlanArchivedContract } from '@/domain/memberships/contracts';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';
import { usePlans } from '@/hooks/memberships/usePlans';

function EditablePlanRow({ plan }: { plan: MembershipPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useCallable(setPlanArchivedContract);
  const { id: planId, businessId, name, archived } = plan;

  async function toggleArchived(): Promise<void> {
    const isConfirmed =
      archived ||
      (await requestConfirmation({
        title: t('memberships.plans.archiveQuestion', { name }),
        message: t('memberships.plans.archiveHint'),
        confirmLabel: t('common.archive'),
      }));
    if (!isConfirmed) return;

    const outcome = await setArchived.run({ businessId, planId, archived: !archived });
    showOutcomeToast(outcome, t(`memberships.plans.${archived ? 'wasRestored' : 'wasArchived'}`));
  }

  return (
    <PlanRow
      plan={plan}
      onPress={() => navigation.navigate('PlanEditor', { planId })}
      actions={
        <IconButton
          icon={archived ? ArchiveRestore : Archive}
          variant="muted"
          label={t(`memberships.plans.${archived ? 'restore' : 'archive'}`, { name })}
          isDisabled={setArchived.isPending}
          onPress={toggleArchived}
        />
      }
    />
  );
}

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const [showsArchived, setShowsArchived] = useState(false);
  const plans = usePlans(useClub().business.id, showsArchived);
  const emptyState = showsArchived
    ? { title: t('memberships.plans.noneArchived'), message: t('memberships.plans.archiveHint') }
    : { title: t('memberships.plans.empty'), message: t('memberships.plans.emptyHint') };

  return (
    <Page
      title={t('memberships.plans.title')}
      layout="fill"
      toolbar={
        <SegmentedControl
          label={t('memberships.plans.title')}
          options={[
            { value: false, label: t('memberships.plans.onSale') },
            { value: true, label: t('memberships.plans.archived') },
          ]}
          value={showsArchived}
          onChange={setShowsArchived}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('memberships.editor.newTitle')}
          onPress={() => navigation.navigate('PlanEditor')}
        />
      }>
      <List
        source={plans}
        renderItem={(plan) => <EditablePlanRow key={plan.id} plan={plan} />}
        empty={{ icon: showsArchived ? Archive : Ticket, ...emptyState }}
      />
    </Page>
  );
}
