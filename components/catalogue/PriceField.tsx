import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyField, type NumberFieldProps } from '@/components/ui/NumberField';
import { useClub } from '@/hooks/business/useClub';

export function PriceField(props: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { payoutsEnabled } = useClub().business;
  const needsPayouts = !payoutsEnabled && Boolean(props.value);
  return (
    <MoneyField
      {...props}
      hint={t(needsPayouts ? 'catalogue.fields.payoutsHint' : 'catalogue.fields.priceHint')}
    />
  );
}
