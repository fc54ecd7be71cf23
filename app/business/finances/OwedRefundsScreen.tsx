import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { Text } from '@/components/ui/Text';
import { settleDeskRefundContract } from '@/domain/payments/contracts';
import type { Payment } from '@/domain/payments/schemas';
import { useCallable } from '@/hooks/core/useAction';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useOwedRefunds } from '@/hooks/finances/useFinances';

function OwedRefundCard({ refund }: { refund: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const settle = useCallable(settleDeskRefundContract);
  const { id: refundId, businessId, amountCents, description, method, date } = refund;
  const name = refund.clientName || t('common.deletedUser');
  const details = [description, t(`common.paymentMethods.${method}`), formatDate(date, 'dayMonth')];

  async function settleRefund(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('payments.owed.question', { name, amountCents }),
      confirmLabel: t('payments.owed.confirm'),
    });
    if (!isConfirmed) return;
    const outcome = await settle.run({ businessId, refundId });
    showOutcomeToast(outcome, t('payments.owed.settled'));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="label" color="muted">
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant="tinted"
        label={t('payments.owed.settle', { amountCents })}
        isLoading={settle.isPending}
        onPress={settleRefund}
      />
    </Card>
  );
}

export function OwedRefundsScreen(): ReactNode {
  const { t } = useTranslation();
  const refunds = useOwedRefunds();
  return (
    <Page title={t('payments.owed.title')} layout="fill">
      <List
        source={refunds}
        renderItem={(refund) => <OwedRefundCard key={refund.id} refund={refund} />}
        empty={{
          icon: HandCoins,
          title: t('payments.owed.empty'),
          message: t('payments.owed.emptyHint'),
        }}
      />
    </Page>
  );
}
