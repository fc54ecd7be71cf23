import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePurchaseStore } from '@/store/purchases';

export function UnconfirmedPurchaseBanner(): ReactNode {
  const { t } = useTranslation();
  const hasUnconfirmedPurchase = usePurchaseStore((state) => state.hasUnconfirmedPurchase);
  if (!hasUnconfirmedPurchase) return null;
  return <Banner tone="warning" icon={Hourglass} message={t('memberships.mine.unconfirmed')} />;
}
