import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/Chips';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { DESK_METHODS, type DeskMethod } from '@/domain/payments/schemas';

export function DeskMethodField(props: Omit<FieldProps<DeskMethod>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const options = DESK_METHODS.map((method) => ({
    value: method,
    label: t(`common.paymentMethods.${method}`),
  }));
  return <ChoiceField {...props} label={t('payments.deskMethod')} options={options} />;
}
