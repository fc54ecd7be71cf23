import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useOwedRefundCount } from '@/hooks/finances/useFinances';

export function OwedRefundsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOwedRefundCount();
  if (!count) return null;

  return (
    <Banner
      tone="warning"
      icon={HandCoins}
      message={t('payments.owed.count', { count })}
      action={{ label: t('payments.owed.open'), onPress: () => navigation.navigate('OwedRefunds') }}
    />
  );
}
