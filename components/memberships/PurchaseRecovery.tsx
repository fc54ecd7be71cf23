import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { usePurchaseRecovery } from '@/hooks/memberships/usePurchases';

/** Mounted once; completes a purchase whose confirmation was lost. */
export function PurchaseRecovery(): ReactNode {
  const { t } = useTranslation();
  usePurchaseRecovery((count) => {
    if (count > 0) showToast(t('memberships.mine.restored', { count }));
  });
  return null;
}
