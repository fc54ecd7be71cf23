import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { normalizeText } from '@/domain/core/text';
import { findPlanId, type PlanChoices } from '@/domain/imports/clients/matching';
import type { MembershipPlan } from '@/domain/memberships/schemas';

interface PlanChoiceFieldsProps {
  planNames: string[];
  plans: MembershipPlan[];
  choices: PlanChoices;
  onChange(choices: PlanChoices): void;
}

/** Asks which of the club's plans each plan of the file becomes. */
export function PlanChoiceFields({
  planNames,
  plans,
  choices,
  onChange,
}: PlanChoiceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (planNames.length === 0) return null;

  const options = [
    ...plans.map((plan) => ({ value: plan.id, label: plan.name })),
    { value: null, label: t('imports.clients.noPlan') },
  ];
  return (
    <Section
      title={t('imports.clients.plans')}
      link={{
        label: t('imports.clients.createPlan'),
        onPress: () => navigation.navigate('Plans'),
      }}>
      {planNames.map((planName) => (
        <SelectField
          key={planName}
          label={
            planName
              ? t('imports.clients.planBecomes', { planName })
              : t('imports.clients.unnamedPlanBecomes')
          }
          options={options}
          value={findPlanId(planName, plans, choices)}
          onChange={(planId) => onChange(new Map(choices).set(normalizeText(planName), planId))}
        />
      ))}
    </Section>
  );
}
