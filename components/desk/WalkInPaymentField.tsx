import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import type { Option } from '@/components/ui/theme';
import { DESK_METHODS, type DeskPayment } from '@/domain/payments/schemas';
import type { WalkInPayment } from '@/hooks/desk/useWalkInPayment';

export function WalkInPaymentField({ payment }: { payment: WalkInPayment }): ReactNode {
  const { t } = useTranslation();
  const { priceCents, credit, payWith, setPayWith } = payment;
  if (payWith === 'free') return <Text color="muted">{t('desk.walkIn.free')}</Text>;

  function describeCredit(): string | undefined {
    if (!credit.membership) {
      return credit.reason === 'no_membership'
        ? undefined
        : t('desk.walkIn.noCredit', { reason: t(`refusals.${credit.reason}`) });
    }
    const { terms, creditsLeft } = credit.membership;
    return creditsLeft === null
      ? terms.name
      : `${terms.name} · ${t('bookings.checkout.creditsLeft', { count: creditsLeft })}`;
  }

  const options: Option<DeskPayment>[] = DESK_METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
  }));
  if (credit.membership) options.unshift({ value: 'credit', label: t('desk.walkIn.membership') });
  return (
    <ChoiceField
      label={t('desk.walkIn.paidWith', { amountCents: priceCents })}
      hint={describeCredit()}
      options={options}
      value={payWith}
      onChange={setPayWith}
    />
  );
}
