import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { OptionList, type DescribedOption } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import type { MemberPayment } from '@/domain/bookings/contracts';
import type { Checkout } from '@/hooks/bookings/useCheckout';
import { useFormatter } from '@/hooks/core/useFormatter';

export function PaymentOptions({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { membership, reason } = checkout.credit;
  const title = t('bookings.checkout.payWith');

  const options: DescribedOption<MemberPayment>[] = [];
  if (membership) {
    options.push({
      value: 'credit',
      label: membership.terms.name,
      description:
        membership.creditsLeft === null
          ? t('bookings.payments.unlimited')
          : t('bookings.checkout.creditsLeft', { count: membership.creditsLeft }),
      leading: <IconTile icon={IdCard} />,
    });
  }
  if (checkout.acceptsCards) {
    options.push({
      value: 'card',
      label: t('bookings.checkout.card'),
      description: formatMoney(checkout.priceCents),
      leading: <IconTile icon={CreditCard} />,
    });
  }

  return (
    <Section title={title}>
      {reason !== null && reason !== 'no_membership' && (
        <Banner message={t(`refusals.${reason}`)} />
      )}
      {options.length === 0 ? (
        <Banner message={t('bookings.checkout.payAtDesk')} />
      ) : (
        <OptionList
          label={title}
          options={options}
          value={checkout.payWith}
          onChange={checkout.setPayWith}
        />
      )}
    </Section>
  );
}
