import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeskMethodField } from '@/components/payments/DeskMethodField';
import { DetailRow } from '@/components/ui/DetailRow';
import { DividedList } from '@/components/ui/DividedList';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { PlanTerms } from '@/domain/memberships/schemas';
import { getChargedCents } from '@/domain/payments/amounts';
import type { DeskMethod } from '@/domain/payments/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import type { ChangeFormProps } from './changes/types';

interface DeskPaymentFormProps extends Omit<ChangeFormProps<DeskMethod>, 'membership'> {
  terms: PlanTerms;
  /** The last date that the payment covers. */
  lastDate: string;
}

/** Takes the desk payment for one period of a plan. */
export function DeskPaymentForm({
  terms,
  lastDate,
  action,
  onSubmit,
}: DeskPaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [method, setMethod] = useState<DeskMethod>('cash');

  return (
    <>
      <DividedList>
        <DetailRow label={t('memberships.plan')} value={terms.name} />
        <DetailRow label={t('memberships.terms.paysUntil')} value={formatDate(lastDate)} />
      </DividedList>
      <DeskMethodField value={method} onChange={setMethod} />
      <SubmitButton
        action={action}
        label={t('payments.record', { amountCents: getChargedCents(terms.priceCents, method) })}
        onPress={() => onSubmit(method)}
      />
    </>
  );
}
