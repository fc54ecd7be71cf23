import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { SuccessView } from '@/components/ui/SuccessView';
import { UnavailableState } from '@/components/ui/UnavailableState';
import type { Business } from '@/domain/business/schemas';
import { connectPayoutsContract } from '@/domain/payments/contracts';
import { useCallable } from '@/hooks/core/useAction';
import { useHasPaymentVendor } from '@/hooks/payments/useHasPaymentVendor';
import { useWorkspaceStore } from '@/store/workspace';

function PayoutsPage({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const connect = useCallable(connectPayoutsContract);
  const vendorStatus = business.payoutsEnabled ? 'connected' : 'disconnected';
  const status = useHasPaymentVendor() ? vendorStatus : 'unavailable';
  const texts = {
    title: t(`payments.payouts.${status}.title`),
    message: t(`payments.payouts.${status}.message`, { name: business.name }),
  };
  const connectButton = (
    <SubmitButton
      action={connect}
      label={t('payments.payouts.connect')}
      onPress={() => connect.run({ businessId: business.id })}
    />
  );

  return (
    <Page title={t('payments.payouts.title')} footer={status === 'disconnected' && connectButton}>
      <View className="grow justify-center">
        {status === 'connected' ? (
          <SuccessView {...texts} />
        ) : (
          <EmptyState icon={CreditCard} {...texts} />
        )}
      </View>
    </Page>
  );
}

export function PayoutsScreen({ route }: ScreenProps<'Payouts'>): ReactNode {
  const { t } = useTranslation();
  const club = useWorkspaceStore(({ clubs }) =>
    clubs.find(({ business }) => business.id === route.params.businessId)
  );
  if (club?.staff.role === 'owner') return <PayoutsPage business={club.business} />;

  return (
    <Page title={t('payments.payouts.title')}>
      <UnavailableState />
    </Page>
  );
}
